// The LEDC controller. embedded:io/pwm enables a pin at duty 0, which turns an inverted output on.
#include "tin_binding.h"

#include "driver/ledc.h"
#include "soc/soc_caps.h"

// On the classic chip this leaves the low-speed half to the camera's clock.
#if SOC_LEDC_SUPPORT_HS_MODE
#define SPEED_MODE LEDC_HIGH_SPEED_MODE
#else
#define SPEED_MODE LEDC_LOW_SPEED_MODE
#endif

// All timers must share one source. Both of these run at 80 MHz.
#if SOC_LEDC_SUPPORT_APB_CLOCK
#define CLOCK_SOURCE LEDC_USE_APB_CLK
#else
#define CLOCK_SOURCE LEDC_USE_PLL_DIV_CLK
#endif

void tin_get_pwm_channel_count(xsMachine *the) {
  xsmcSetInteger(xsResult, LEDC_CHANNEL_MAX);
}

void tin_configure_pwm_timer(xsMachine *the) {
  ledc_timer_config_t config = {
      .speed_mode = SPEED_MODE,
      .clk_cfg = CLOCK_SOURCE,
      .timer_num = INTEGER_ARGUMENT(0),
      .freq_hz = INTEGER_ARGUMENT(1),
      .duty_resolution = INTEGER_ARGUMENT(2),
  };
  throw_on_error(the, ledc_timer_config(&config));
}

void tin_connect_pwm_channel(xsMachine *the) {
  ledc_channel_config_t config = {
      .speed_mode = SPEED_MODE,
      .channel = INTEGER_ARGUMENT(0),
      .timer_sel = INTEGER_ARGUMENT(1),
      .duty = INTEGER_ARGUMENT(2),
      .gpio_num = INTEGER_ARGUMENT(3),
      .flags.output_invert = xsmcToBoolean(xsArg(4)),
  };
  throw_on_error(the, ledc_channel_config(&config));
}

void tin_update_pwm_channel(xsMachine *the) {
  ledc_channel_t channel = INTEGER_ARGUMENT(0);
  throw_on_error(the, ledc_bind_channel_timer(SPEED_MODE, channel, INTEGER_ARGUMENT(1)));
  throw_on_error(the, ledc_set_duty(SPEED_MODE, channel, INTEGER_ARGUMENT(2)));
  throw_on_error(the, ledc_update_duty(SPEED_MODE, channel));
}

void tin_stop_pwm_channel(xsMachine *the) {
  throw_on_error(the, ledc_stop(SPEED_MODE, INTEGER_ARGUMENT(0), 0));
}
