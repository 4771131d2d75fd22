// A WebSocket on ESP-IDF's transports. The SDK's TLS cannot verify a chain without the date.
// A task of its own does the blocking calls, so that a handshake does not pause the script.
#include "tin_binding.h"

#include <stdatomic.h>

#include "esp_crt_bundle.h"
#include "esp_transport_ssl.h"
#include "esp_transport_tcp.h"
#include "esp_transport_ws.h"
#include "freertos/FreeRTOS.h"
#include "freertos/queue.h"
#include "freertos/task.h"

#define TASK_STACK_BYTES 7168
#define NETWORK_TIMEOUT_MS 15000
#define POLL_TIMEOUT_MS 10
#define ENQUEUE_TIMEOUT_MS 250
#define OUTGOING_QUEUE_LENGTH 128
#define INCOMING_QUEUE_LENGTH 2
#define MAX_MESSAGE_BYTES 8192

// The values of SocketState in bindings.ts.
enum { STATE_CONNECTING, STATE_OPEN, STATE_CLOSED };

typedef struct {
  char *host;
  int port;
  esp_transport_handle_t stream;
  esp_transport_handle_t websocket;
  // Both hold pointers to NUL-terminated text, which the receiver frees.
  QueueHandle_t outgoing;
  QueueHandle_t incoming;
  atomic_int state;
  // The handle and the task each hold one.
  atomic_int reference_count;
} connection_t;

static void delete_queue(QueueHandle_t queue) {
  char *text;
  while (xQueueReceive(queue, &text, 0)) free(text);
  vQueueDelete(queue);
}

static void delete_connection(connection_t *connection) {
  if (connection->outgoing) delete_queue(connection->outgoing);
  if (connection->incoming) delete_queue(connection->incoming);
  if (connection->websocket) esp_transport_destroy(connection->websocket);
  if (connection->stream) esp_transport_destroy(connection->stream);
  free(connection->host);
  free(connection);
}

static void release_connection(connection_t *connection) {
  connection->state = STATE_CLOSED;
  if (--connection->reference_count == 0) delete_connection(connection);
}

static bool send_messages(connection_t *connection) {
  char *text;
  while (xQueueReceive(connection->outgoing, &text, 0)) {
    int length = strlen(text);
    int sent_bytes = esp_transport_ws_send_raw(connection->websocket,
                                               WS_TRANSPORT_OPCODES_TEXT | WS_TRANSPORT_OPCODES_FIN,
                                               text, length, NETWORK_TIMEOUT_MS);
    free(text);
    if (sent_bytes != length) return false;
  }
  return true;
}

static bool read_exactly(esp_transport_handle_t websocket, char *buffer, int length) {
  for (int offset = 0; offset < length;) {
    int count = esp_transport_read(websocket, buffer + offset, length - offset, NETWORK_TIMEOUT_MS);
    if (count <= 0) return false;
    offset += count;
  }
  return true;
}

// The server sends each message as one frame, whose length is known after the first read.
static bool receive_message(connection_t *connection) {
  char prefix[4];
  int prefix_length =
      esp_transport_read(connection->websocket, prefix, sizeof prefix, NETWORK_TIMEOUT_MS);
  // The transport answers a control frame itself, and returns 0.
  if (prefix_length <= 0) return prefix_length == 0;

  unsigned length = esp_transport_ws_get_read_payload_len(connection->websocket);
  char *text = length <= MAX_MESSAGE_BYTES ? calloc(1, length + 1) : NULL;
  if (!text || !read_exactly(connection->websocket, text + prefix_length, length - prefix_length)) {
    free(text);
    return false;
  }
  memcpy(text, prefix, prefix_length);
  return xQueueSend(connection->incoming, &text, 0);
}

static bool poll_for_message(connection_t *connection) {
  if (uxQueueSpacesAvailable(connection->incoming) == 0) {
    vTaskDelay(pdMS_TO_TICKS(POLL_TIMEOUT_MS));
    return true;
  }
  int result = esp_transport_poll_read(connection->websocket, POLL_TIMEOUT_MS);
  return result > 0 ? receive_message(connection) : result == 0;
}

static void run_connection(void *context) {
  connection_t *connection = context;
  if (esp_transport_connect(connection->websocket, connection->host, connection->port,
                            NETWORK_TIMEOUT_MS) == 0) {
    int expected_state = STATE_CONNECTING;
    atomic_compare_exchange_strong(&connection->state, &expected_state, STATE_OPEN);
  }
  while (connection->state == STATE_OPEN) {
    if (!send_messages(connection) || !poll_for_message(connection)) break;
  }
  esp_transport_close(connection->websocket);
  release_connection(connection);
  vTaskDelete(NULL);
}

// esp-tls checks the chain against ESP-IDF's root bundle, and the name against the host.
static esp_transport_handle_t create_tls_stream(void) {
  esp_transport_handle_t stream = esp_transport_ssl_init();
  if (stream) esp_transport_ssl_crt_bundle_attach(stream, esp_crt_bundle_attach);
  return stream;
}

static bool initialize_connection(xsMachine *the, connection_t *connection) {
  connection->reference_count = 2;
  connection->host = strdup(xsmcToString(xsArg(0)));
  connection->port = INTEGER_ARGUMENT(1);
  connection->stream = xsmcToBoolean(xsArg(2)) ? create_tls_stream() : esp_transport_tcp_init();
  connection->websocket = esp_transport_ws_init(connection->stream);
  connection->outgoing = xQueueCreate(OUTGOING_QUEUE_LENGTH, sizeof(char *));
  connection->incoming = xQueueCreate(INCOMING_QUEUE_LENGTH, sizeof(char *));
  esp_transport_ws_config_t config = {
      .ws_path = xsmcToString(xsArg(3)),
      .headers = xsmcToString(xsArg(4)),
  };
  return connection->host && connection->outgoing && connection->incoming &&
         esp_transport_ws_set_config(connection->websocket, &config) == ESP_OK;
}

void tin_open_socket(xsMachine *the) {
  connection_t *connection = allocate_zeroed(the, sizeof(connection_t));
  bool has_task = initialize_connection(the, connection) &&
                  xTaskCreate(run_connection, "socket", TASK_STACK_BYTES, connection,
                              uxTaskPriorityGet(NULL), NULL) == pdPASS;
  if (!has_task) release_connection(connection);
  return_handle(the, connection);
}

void tin_get_socket_state(xsMachine *the) {
  connection_t *connection = get_resource(the);
  xsmcSetInteger(xsResult, connection->state);
}

// A message that cannot be queued ends the connection, so that none is lost unnoticed.
void tin_send_socket_message(xsMachine *the) {
  connection_t *connection = get_resource(the);
  if (connection->state != STATE_OPEN) return;
  bytes_t bytes = get_bytes_argument(the, 1);
  char *text = strndup(bytes.data, bytes.length);
  if (text && xQueueSend(connection->outgoing, &text, pdMS_TO_TICKS(ENQUEUE_TIMEOUT_MS))) return;
  free(text);
  connection->state = STATE_CLOSED;
}

void tin_take_socket_message(xsMachine *the) {
  connection_t *connection = get_resource(the);
  char *text;
  if (!xQueueReceive(connection->incoming, &text, 0)) return;
  xsmcSetArrayBuffer(xsResult, text, strlen(text));
  free(text);
}

void tin_close_socket(xsMachine *the) {
  release_connection(take_resource(the));
}
