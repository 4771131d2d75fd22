// Why a join failed, which embedded:network/interface/wifi does not report.
#include "tin_binding.h"

#include "esp_event.h"
#include "esp_wifi.h"

static volatile int disconnect_reason;

static void record_reason(void *context, esp_event_base_t base, int32_t id, void *event) {
  disconnect_reason = ((wifi_event_sta_disconnected_t *)event)->reason;
}

void tin_watch_wifi_disconnects(xsMachine *the) {
  throw_on_error(
      the, esp_event_handler_register(WIFI_EVENT, WIFI_EVENT_STA_DISCONNECTED, record_reason, NULL));
}

void tin_get_wifi_failure(xsMachine *the) {
  switch (disconnect_reason) {
    case WIFI_REASON_NO_AP_FOUND:
      xsmcSetString(xsResult, "network-not-found");
      break;
    case WIFI_REASON_AUTH_FAIL:
    case WIFI_REASON_4WAY_HANDSHAKE_TIMEOUT:
    case WIFI_REASON_HANDSHAKE_TIMEOUT:
    case WIFI_REASON_NO_AP_FOUND_W_COMPATIBLE_SECURITY:
      xsmcSetString(xsResult, "wrong-password");
      break;
    default:
      xsmcSetString(xsResult, "failed");
  }
}
