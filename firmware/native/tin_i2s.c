// The SDK's audio output fixes its pins at build time.
#include "tin_binding.h"

#include <sys/param.h>

#include "driver/i2s_std.h"
#include "sdkconfig.h"

// Ten DMA buffers of 10 ms.
#define DMA_BUFFER_COUNT 10
#define DMA_BUFFERS_PER_SECOND 100
#define BLOCK_FRAME_COUNT 128

typedef struct {
  int16_t left;
  int16_t right;
} frame_t;

static esp_err_t create_channel(i2s_chan_config_t config, i2s_chan_handle_t *channel) {
#if CONFIG_IDF_TARGET_ESP32
  // On this chip the camera's driver uses I2S0 without reserving it.
  config.id = I2S_NUM_1;
  if (i2s_new_channel(&config, channel, NULL) == ESP_OK) return ESP_OK;
  config.id = I2S_NUM_0;
#endif
  return i2s_new_channel(&config, channel, NULL);
}

void tin_open_i2s(xsMachine *the) {
  int sample_rate_hz = INTEGER_ARGUMENT(0);
  i2s_std_config_t config = {
      .clk_cfg = I2S_STD_CLK_DEFAULT_CONFIG(sample_rate_hz),
      .slot_cfg =
          I2S_STD_PHILIPS_SLOT_DEFAULT_CONFIG(I2S_DATA_BIT_WIDTH_16BIT, I2S_SLOT_MODE_STEREO),
      .gpio_cfg.bclk = INTEGER_ARGUMENT(1),
      .gpio_cfg.ws = INTEGER_ARGUMENT(2),
      .gpio_cfg.dout = INTEGER_ARGUMENT(3),
      .gpio_cfg.mclk = INTEGER_ARGUMENT(4),
      .gpio_cfg.din = I2S_GPIO_UNUSED,
  };
  i2s_chan_config_t channel_config = I2S_CHANNEL_DEFAULT_CONFIG(I2S_NUM_AUTO, I2S_ROLE_MASTER);
  channel_config.dma_desc_num = DMA_BUFFER_COUNT;
  channel_config.dma_frame_num = sample_rate_hz / DMA_BUFFERS_PER_SECOND;
  channel_config.auto_clear = true;

  i2s_chan_handle_t channel;
  throw_on_error(the, create_channel(channel_config, &channel));
  esp_err_t error = i2s_channel_init_std_mode(channel, &config);
  if (error == ESP_OK) error = i2s_channel_enable(channel);
  if (error != ESP_OK) i2s_del_channel(channel);
  throw_on_error(the, error);
  return_handle(the, channel);
}

void tin_write_i2s(xsMachine *the) {
  i2s_chan_handle_t channel = get_resource(the);
  int channel_count = INTEGER_ARGUMENT(2);
  // Fixed point, because the C3 and the C6 have no floating-point unit.
  int gain = xsmcToNumber(xsArg(3)) * INT16_MAX;
  bytes_t bytes = get_bytes_argument(the, 1);
  int frame_count = bytes.length / sizeof(int16_t) / channel_count;

  int written_count = 0;
  while (written_count < frame_count) {
    frame_t block[BLOCK_FRAME_COUNT];
    int block_length = MIN(BLOCK_FRAME_COUNT, frame_count - written_count);
    for (int index = 0; index < block_length; index++) {
      const int16_t *samples = (int16_t *)bytes.data + (written_count + index) * channel_count;
      block[index].left = samples[0] * gain / INT16_MAX;
      block[index].right = samples[channel_count - 1] * gain / INT16_MAX;
    }
    size_t written_bytes = 0;
    esp_err_t error =
        i2s_channel_write(channel, block, block_length * sizeof(frame_t), &written_bytes, 0);
    written_count += written_bytes / sizeof(frame_t);
    // ESP_ERR_TIMEOUT: the DMA buffers are full.
    if (error != ESP_OK) break;
  }
  xsmcSetInteger(xsResult, written_count * channel_count);
}

void tin_close_i2s(xsMachine *the) {
  i2s_chan_handle_t channel = take_resource(the);
  i2s_channel_disable(channel);
  i2s_del_channel(channel);
}
