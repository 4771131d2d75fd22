// One HTTP exchange at a time on esp_http_client. The SDK's TLS cannot verify a chain without the
// date. A task of its own does the blocking calls, so that a request does not pause the script.
#include "tin_binding.h"

#include <stdatomic.h>
#include <strings.h>

#include "esp_crt_bundle.h"
#include "esp_http_client.h"
#include "esp_timer.h"
#include "freertos/FreeRTOS.h"
#include "freertos/task.h"

#define TASK_STACK_BYTES 7168
// Must hold the request line, and each header line.
#define TRANSMIT_BUFFER_BYTES 2048
#define READ_STEP_BYTES 512

static struct {
  esp_http_client_handle_t client;
  int64_t deadline_us;
  int max_body_bytes;
  // First the request's body, then the response's.
  char *body;
  int body_bytes;
  char *location;
  // An HttpFailure, or NULL.
  const char *failure;
  atomic_bool is_done;
} exchange;

static esp_err_t record_location(esp_http_client_event_t *event) {
  if (event->event_id == HTTP_EVENT_ON_HEADER && strcasecmp(event->header_key, "location") == 0) {
    free(exchange.location);
    exchange.location = strdup(event->header_value);
  }
  return ESP_OK;
}

static bool send_request(void) {
  return esp_http_client_open(exchange.client, exchange.body_bytes) == ESP_OK &&
         esp_http_client_write(exchange.client, exchange.body, exchange.body_bytes) ==
             exchange.body_bytes &&
         esp_http_client_fetch_headers(exchange.client) >= 0;
}

// Returns an HttpFailure, or NULL.
static const char *read_response_body(void) {
  exchange.body_bytes = 0;
  while (exchange.body_bytes <= exchange.max_body_bytes) {
    if (esp_timer_get_time() > exchange.deadline_us) return "timeout";
    char *body = realloc(exchange.body, exchange.body_bytes + READ_STEP_BYTES);
    if (!body) return "response-too-large";
    exchange.body = body;
    int count = esp_http_client_read(exchange.client, body + exchange.body_bytes, READ_STEP_BYTES);
    if (count < 0) return "unreachable";
    if (count == 0) {
      return esp_http_client_is_complete_data_received(exchange.client) ? NULL : "unreachable";
    }
    exchange.body_bytes += count;
  }
  return "response-too-large";
}

static void run_exchange(void *context) {
  exchange.failure = send_request() ? read_response_body() : "unreachable";
  esp_http_client_close(exchange.client);
  exchange.is_done = true;
  vTaskDelete(NULL);
}

void tin_create_exchange(xsMachine *the) {
  esp_http_client_config_t config = {
      .url = xsmcToString(xsArg(0)),
      .method = strcmp(xsmcToString(xsArg(1)), "POST") == 0 ? HTTP_METHOD_POST : HTTP_METHOD_GET,
      .timeout_ms = INTEGER_ARGUMENT(2),
      .buffer_size_tx = TRANSMIT_BUFFER_BYTES,
      .event_handler = record_location,
      .crt_bundle_attach = esp_crt_bundle_attach,
  };
  exchange.deadline_us = esp_timer_get_time() + 1000LL * config.timeout_ms;
  exchange.max_body_bytes = INTEGER_ARGUMENT(3);
  exchange.client = esp_http_client_init(&config);
  if (!exchange.client) throw_on_error(the, ESP_FAIL);
}

void tin_set_exchange_header(xsMachine *the) {
  throw_on_error(the, esp_http_client_set_header(exchange.client, xsmcToString(xsArg(0)),
                                                 xsmcToString(xsArg(1))));
}

void tin_start_exchange(xsMachine *the) {
  bytes_t body = get_bytes_argument(the, 0);
  exchange.body = memcpy(allocate_zeroed(the, body.length + 1), body.data, body.length);
  exchange.body_bytes = body.length;
  if (xTaskCreate(run_exchange, "http", TASK_STACK_BYTES, NULL, uxTaskPriorityGet(NULL), NULL) !=
      pdPASS) {
    throw_on_error(the, ESP_ERR_NO_MEM);
  }
}

void tin_get_exchange_outcome(xsMachine *the) {
  if (!exchange.is_done) return;
  if (exchange.failure) xsmcSetString(xsResult, (char *)exchange.failure);
  else xsmcSetInteger(xsResult, esp_http_client_get_status_code(exchange.client));
}

void tin_get_exchange_location(xsMachine *the) {
  if (exchange.location) xsmcSetArrayBuffer(xsResult, exchange.location, strlen(exchange.location));
}

void tin_get_exchange_body(xsMachine *the) {
  xsmcSetArrayBuffer(xsResult, exchange.body, exchange.body_bytes);
}

void tin_delete_exchange(xsMachine *the) {
  if (exchange.client) esp_http_client_cleanup(exchange.client);
  free(exchange.body);
  free(exchange.location);
  memset(&exchange, 0, sizeof exchange);
}
