// embedded:io/digital floats an output on close, and on the P4 reads and writes only pins 0 to 31.
#include "tin_binding.h"

#include "driver/gpio.h"

void tin_drive_pin(xsMachine *the) {
  gpio_num_t pin = INTEGER_ARGUMENT(0);
  // The level is latched first, so that the pin never shows another one.
  throw_on_error(the, gpio_set_level(pin, INTEGER_ARGUMENT(1)));
  gpio_config_t config = {.pin_bit_mask = 1ULL << pin, .mode = GPIO_MODE_OUTPUT};
  throw_on_error(the, gpio_config(&config));
}

void tin_float_pin(xsMachine *the) {
  throw_on_error(the, gpio_set_direction(INTEGER_ARGUMENT(0), GPIO_MODE_INPUT));
}

void tin_reset_pin(xsMachine *the) {
  throw_on_error(the, gpio_reset_pin(INTEGER_ARGUMENT(0)));
}

void tin_write_pin(xsMachine *the) {
  throw_on_error(the, gpio_set_level(INTEGER_ARGUMENT(0), INTEGER_ARGUMENT(1)));
}

void tin_read_pin(xsMachine *the) {
  xsmcSetInteger(xsResult, gpio_get_level(INTEGER_ARGUMENT(0)));
}
