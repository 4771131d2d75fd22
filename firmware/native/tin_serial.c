// The UARTs and USB-Serial-JTAG. embedded:io/serial has no USB, and no buffer beyond the 128-byte
// FIFO, which overflows during a script's time slice.
#include "tin_binding.h"

#include "driver/uart.h"
#include "freertos/FreeRTOS.h"
#include "soc/soc_caps.h"
#if SOC_USB_SERIAL_JTAG_SUPPORTED
#include "driver/usb_serial_jtag.h"
#endif

#define DRIVER_BUFFER_BYTES 1024
#define USB_WRITE_TIMEOUT_MS 20

static void return_received_bytes(xsMachine *the, uint8_t *buffer, int count) {
  if (count > 0) xsmcSetArrayBuffer(xsResult, buffer, count);
}

void tin_find_free_uart(xsMachine *the) {
  for (int port = UART_NUM_1; port < SOC_UART_HP_NUM; port++) {
    if (uart_is_driver_installed(port)) continue;
    xsmcSetInteger(xsResult, port);
    return;
  }
  xsUnknownError("no free UART");
}

void tin_open_uart(xsMachine *the) {
  uart_port_t port = INTEGER_ARGUMENT(0);
  uart_config_t config = {
      .baud_rate = INTEGER_ARGUMENT(1),
      .data_bits = UART_DATA_8_BITS,
      .parity = UART_PARITY_DISABLE,
      .stop_bits = UART_STOP_BITS_1,
      .source_clk = UART_SCLK_DEFAULT,
  };
  throw_on_error(the, uart_param_config(port, &config));
  throw_on_error(the, uart_set_pin(port, INTEGER_ARGUMENT(2), INTEGER_ARGUMENT(3),
                                   UART_PIN_NO_CHANGE, UART_PIN_NO_CHANGE));
  throw_on_error(the,
                 uart_driver_install(port, DRIVER_BUFFER_BYTES, DRIVER_BUFFER_BYTES, 0, NULL, 0));
}

void tin_read_uart(xsMachine *the) {
  uint8_t buffer[DRIVER_BUFFER_BYTES];
  return_received_bytes(the, buffer, uart_read_bytes(INTEGER_ARGUMENT(0), buffer, sizeof buffer, 0));
}

void tin_write_uart(xsMachine *the) {
  bytes_t bytes = get_bytes_argument(the, 1);
  uart_write_bytes(INTEGER_ARGUMENT(0), bytes.data, bytes.length);
}

void tin_close_uart(xsMachine *the) {
  throw_on_error(the, uart_driver_delete(INTEGER_ARGUMENT(0)));
}

#if SOC_USB_SERIAL_JTAG_SUPPORTED

void tin_open_usb_serial(xsMachine *the) {
  usb_serial_jtag_driver_config_t config = {
      .tx_buffer_size = DRIVER_BUFFER_BYTES,
      .rx_buffer_size = DRIVER_BUFFER_BYTES,
  };
  throw_on_error(the, usb_serial_jtag_driver_install(&config));
}

void tin_read_usb_serial(xsMachine *the) {
  uint8_t buffer[DRIVER_BUFFER_BYTES];
  return_received_bytes(the, buffer, usb_serial_jtag_read_bytes(buffer, sizeof buffer, 0));
}

void tin_write_usb_serial(xsMachine *the) {
  bytes_t bytes = get_bytes_argument(the, 0);
  usb_serial_jtag_write_bytes(bytes.data, bytes.length, pdMS_TO_TICKS(USB_WRITE_TIMEOUT_MS));
}

#else

void tin_open_usb_serial(xsMachine *the) {}
void tin_read_usb_serial(xsMachine *the) {}
void tin_write_usb_serial(xsMachine *the) {}

#endif
