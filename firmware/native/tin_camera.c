// Espressif's esp32-camera driver. The SDK's camera fixes its pins at build time.
#include "tin_binding.h"

#include "sdkconfig.h"

#if CONFIG_IDF_TARGET_ESP32 || CONFIG_IDF_TARGET_ESP32S3

#include <sys/param.h>

#include "driver/gpio.h"
#include "esp_camera.h"

#define CHUNK_BYTES 4096

#if CONFIG_SPIRAM
#define FRAME_LOCATION CAMERA_FB_IN_PSRAM
#else
#define FRAME_LOCATION CAMERA_FB_IN_DRAM
#endif

typedef struct {
  int8_t sda, scl, xclk, pclk, vsync, href, power_down, reset, data[8];
} camera_pins_t;

static framesize_t find_frame_size(xsMachine *the, int width, int height) {
  for (int size = 0; size < FRAMESIZE_INVALID; size++) {
    if (resolution[size].width == width && resolution[size].height == height) return size;
  }
  xsRangeError("no frame size has width %d and height %d", width, height);
}

void tin_start_camera(xsMachine *the) {
  camera_pins_t pins = *(camera_pins_t *)get_bytes_argument(the, 0).data;
  camera_config_t config = {
      .pin_sccb_sda = pins.sda,
      .pin_sccb_scl = pins.scl,
      .pin_xclk = pins.xclk,
      .pin_pclk = pins.pclk,
      .pin_vsync = pins.vsync,
      .pin_href = pins.href,
      .pin_pwdn = pins.power_down,
      .pin_reset = pins.reset,
      .pin_d0 = pins.data[0],
      .pin_d1 = pins.data[1],
      .pin_d2 = pins.data[2],
      .pin_d3 = pins.data[3],
      .pin_d4 = pins.data[4],
      .pin_d5 = pins.data[5],
      .pin_d6 = pins.data[6],
      .pin_d7 = pins.data[7],
      .xclk_freq_hz = 20000000,
      .ledc_timer = LEDC_TIMER_0,
      .ledc_channel = LEDC_CHANNEL_0,
      .pixel_format = PIXFORMAT_JPEG,
      .frame_size = find_frame_size(the, INTEGER_ARGUMENT(1), INTEGER_ARGUMENT(2)),
      .jpeg_quality = 12,
      .fb_count = 1,
      .fb_location = FRAME_LOCATION,
      .grab_mode = CAMERA_GRAB_WHEN_EMPTY,
  };
  // The driver would install this service with ESP_INTR_FLAG_IRAM. Every pin's handler would then
  // run during flash writes, when it cannot call code in flash.
  gpio_install_isr_service(0);
  xsmcSetBoolean(xsResult, esp_camera_init(&config) == ESP_OK);
}

static void pass_chunks_to_callback(xsMachine *the, camera_fb_t *frame) {
  for (size_t offset = 0; offset < frame->len; offset += CHUNK_BYTES) {
    xsmcSetArrayBuffer(xsResult, frame->buf + offset, MIN(CHUNK_BYTES, frame->len - offset));
    xsCallFunction1(xsArg(0), xsGlobal, xsResult);
  }
}

void tin_capture_frame(xsMachine *the) {
  xsmcSetFalse(xsResult);
  // The buffer holds the frame that followed the previous capture.
  camera_fb_t *stale_frame = esp_camera_fb_get();
  if (!stale_frame) return;
  esp_camera_fb_return(stale_frame);

  camera_fb_t *frame = esp_camera_fb_get();
  if (!frame) return;
  xsTry {
    pass_chunks_to_callback(the, frame);
  }
  xsCatch {
    esp_camera_fb_return(frame);
    xsThrow(xsException);
  }
  esp_camera_fb_return(frame);
  xsmcSetTrue(xsResult);
}

void tin_stop_camera(xsMachine *the) {
  esp_camera_deinit();
}

#else

// The checker refuses a camera on these chips.
void tin_start_camera(xsMachine *the) {
  throw_on_error(the, ESP_ERR_NOT_SUPPORTED);
}
void tin_capture_frame(xsMachine *the) {}
void tin_stop_camera(xsMachine *the) {}

#endif
