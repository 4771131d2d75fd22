// Counts and times the high pulses of a pin in its interrupt handler.
#include "tin_binding.h"

#include <stdatomic.h>
#include <sys/param.h>

#include "driver/gpio.h"
#include "esp_attr.h"
#include "esp_rom_sys.h"
#include "esp_timer.h"

#define MAX_WIDTH_COUNT 48
#define NO_RISING_EDGE (-1)

typedef struct {
  gpio_num_t pin;
  int min_width_us;
  int64_t rising_edge_us;
  atomic_uint pulse_count;
  // The first pulses since pulse_count was cleared.
  uint16_t widths_us[MAX_WIDTH_COUNT];
} recorder_t;

static void IRAM_ATTR record_edge(void *context) {
  recorder_t *recorder = context;
  int64_t now_us = esp_timer_get_time();
  if (gpio_get_level(recorder->pin)) {
    recorder->rising_edge_us = now_us;
    return;
  }
  if (recorder->rising_edge_us == NO_RISING_EDGE) return;
  int64_t width_us = now_us - recorder->rising_edge_us;
  recorder->rising_edge_us = NO_RISING_EDGE;
  if (width_us < recorder->min_width_us) return;
  unsigned index = recorder->pulse_count++;
  if (index < MAX_WIDTH_COUNT) recorder->widths_us[index] = MIN(width_us, UINT16_MAX);
}

void tin_open_pulse_recorder(xsMachine *the) {
  gpio_num_t pin = INTEGER_ARGUMENT(0);
  const char *pull = xsmcToString(xsArg(1));
  gpio_config_t config = {
      .pin_bit_mask = 1ULL << pin,
      .mode = GPIO_MODE_INPUT,
      .pull_up_en = strcmp(pull, "up") == 0,
      .pull_down_en = strcmp(pull, "down") == 0,
  };
  throw_on_error(the, gpio_config(&config));
  // Fails harmlessly when another input has installed the service.
  gpio_install_isr_service(0);

  recorder_t *recorder = allocate_zeroed(the, sizeof(recorder_t));
  recorder->pin = pin;
  recorder->min_width_us = INTEGER_ARGUMENT(2);
  recorder->rising_edge_us = gpio_get_level(pin) ? esp_timer_get_time() : NO_RISING_EDGE;
  gpio_set_intr_type(pin, GPIO_INTR_ANYEDGE);
  esp_err_t error = gpio_isr_handler_add(pin, record_edge, recorder);
  if (error != ESP_OK) free(recorder);
  throw_on_error(the, error);
  return_handle(the, recorder);
}

void tin_enable_open_drain(xsMachine *the) {
  recorder_t *recorder = get_resource(the);
  throw_on_error(the, gpio_set_level(recorder->pin, 1));
  throw_on_error(the, gpio_set_direction(recorder->pin, GPIO_MODE_INPUT_OUTPUT_OD));
}

void tin_send_trigger_pulse(xsMachine *the) {
  recorder_t *recorder = get_resource(the);
  gpio_num_t pin = INTEGER_ARGUMENT(1);
  int level = INTEGER_ARGUMENT(2);
  gpio_set_level(pin, level);
  esp_rom_delay_us(INTEGER_ARGUMENT(3));
  recorder->pulse_count = 0;
  gpio_set_level(pin, !level);
}

void tin_take_pulse_count(xsMachine *the) {
  recorder_t *recorder = get_resource(the);
  xsmcSetInteger(xsResult, atomic_exchange(&recorder->pulse_count, 0));
}

void tin_get_pulse_widths(xsMachine *the) {
  recorder_t *recorder = get_resource(the);
  unsigned pulse_count = recorder->pulse_count;
  xsmcSetArrayBuffer(xsResult, recorder->widths_us,
                     MIN(pulse_count, MAX_WIDTH_COUNT) * sizeof(uint16_t));
}

void tin_close_pulse_recorder(xsMachine *the) {
  recorder_t *recorder = take_resource(the);
  gpio_isr_handler_remove(recorder->pin);
  free(recorder);
}
