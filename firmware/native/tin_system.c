// Uptime, resets, the watchdog and OTA rollback.
#include "tin_binding.h"

#include "app_update/include/esp_ota_ops.h"
#include "esp_system.h"
#include "esp_task_wdt.h"
#include "esp_timer.h"

void tin_get_uptime_ms(xsMachine *the) {
  xsmcSetNumber(xsResult, esp_timer_get_time() / 1000);
}

void tin_get_chip_reset_reason(xsMachine *the) {
  switch (esp_reset_reason()) {
    case ESP_RST_SW:
      xsmcSetString(xsResult, "software");
      break;
    case ESP_RST_PANIC:
    case ESP_RST_INT_WDT:
    case ESP_RST_TASK_WDT:
    case ESP_RST_WDT:
    case ESP_RST_CPU_LOCKUP:
      xsmcSetString(xsResult, "crash");
      break;
    default:
      xsmcSetString(xsResult, "power-on");
  }
}

void tin_restart_chip(xsMachine *the) {
  esp_restart();
}

// The SDK feeds the task's own watchdog entry on every turn of its event loop.
void tin_feed_watchdog(xsMachine *the) {
  static esp_task_wdt_user_handle_t user;
  if (!user) throw_on_error(the, esp_task_wdt_add_user("runtime", &user));
  throw_on_error(the, esp_task_wdt_reset_user(user));
}

void tin_is_slot_pending(xsMachine *the) {
  esp_ota_img_states_t state;
  esp_err_t error = esp_ota_get_state_partition(esp_ota_get_running_partition(), &state);
  xsmcSetBoolean(xsResult, error == ESP_OK && state == ESP_OTA_IMG_PENDING_VERIFY);
}

void tin_confirm_slot(xsMachine *the) {
  throw_on_error(the, esp_ota_mark_app_valid_cancel_rollback());
}
