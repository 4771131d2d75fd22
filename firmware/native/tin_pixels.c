// WS2812 frames on an RMT channel. The SDK's neopixel takes one call a pixel and dims it again.
#include "tin_binding.h"

#include "driver/rmt_tx.h"
#include "esp_rom_sys.h"
#include "soc/soc_caps.h"

// One tick is 0.1 µs.
#define RESOLUTION_HZ 10000000
#define LATCH_US 300

typedef struct {
  rmt_channel_handle_t channel;
  rmt_encoder_handle_t encoder;
} strip_t;

static const rmt_bytes_encoder_config_t ENCODER_CONFIG = {
    .bit0 = {.level0 = 1, .duration0 = 3, .level1 = 0, .duration1 = 9},
    .bit1 = {.level0 = 1, .duration0 = 9, .level1 = 0, .duration1 = 3},
    .flags.msb_first = 1,
};

static void delete_strip(strip_t *strip) {
  if (strip->channel) rmt_del_channel(strip->channel);
  if (strip->encoder) rmt_del_encoder(strip->encoder);
  free(strip);
}

void tin_open_pixels(xsMachine *the) {
  rmt_tx_channel_config_t config = {
      .gpio_num = INTEGER_ARGUMENT(0),
      .clk_src = RMT_CLK_SRC_DEFAULT,
      .resolution_hz = RESOLUTION_HZ,
      .mem_block_symbols = SOC_RMT_MEM_WORDS_PER_CHANNEL,
      .trans_queue_depth = 1,
  };
  strip_t *strip = allocate_zeroed(the, sizeof(strip_t));
  esp_err_t error = rmt_new_tx_channel(&config, &strip->channel);
  if (error == ESP_OK) error = rmt_new_bytes_encoder(&ENCODER_CONFIG, &strip->encoder);
  if (error == ESP_OK) error = rmt_enable(strip->channel);
  if (error != ESP_OK) delete_strip(strip);
  throw_on_error(the, error);
  return_handle(the, strip);
}

// Waits for the end of the frame, because the encoder reads the bytes from the XS heap.
void tin_write_pixels(xsMachine *the) {
  strip_t *strip = get_resource(the);
  bytes_t bytes = get_bytes_argument(the, 1);
  rmt_transmit_config_t config = {0};
  throw_on_error(the,
                 rmt_transmit(strip->channel, strip->encoder, bytes.data, bytes.length, &config));
  throw_on_error(the, rmt_tx_wait_all_done(strip->channel, -1));
  esp_rom_delay_us(LATCH_US);
}

void tin_close_pixels(xsMachine *the) {
  strip_t *strip = take_resource(the);
  rmt_disable(strip->channel);
  delete_strip(strip);
}
