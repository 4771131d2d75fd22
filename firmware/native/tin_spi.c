// embedded:io/spi allows one part on a bus.
#include "tin_binding.h"

#include "driver/spi_master.h"

// The longest string of a script.
#define MAX_TRANSFER_BYTES 16384

void tin_open_spi_bus(xsMachine *the) {
  spi_bus_config_t config = {
      .sclk_io_num = INTEGER_ARGUMENT(0),
      .mosi_io_num = INTEGER_ARGUMENT(1),
      .miso_io_num = INTEGER_ARGUMENT(2),
      .quadwp_io_num = -1,
      .quadhd_io_num = -1,
      .max_transfer_sz = MAX_TRANSFER_BYTES,
  };
  for (int host = SPI2_HOST; host < SPI_HOST_MAX; host++) {
    esp_err_t error = spi_bus_initialize(host, &config, SPI_DMA_CH_AUTO);
    // The host is in use.
    if (error == ESP_ERR_INVALID_STATE) continue;
    throw_on_error(the, error);
    xsmcSetInteger(xsResult, host);
    return;
  }
  xsUnknownError("no free SPI host");
}

void tin_close_spi_bus(xsMachine *the) {
  throw_on_error(the, spi_bus_free(INTEGER_ARGUMENT(0)));
}

void tin_open_spi_device(xsMachine *the) {
  spi_device_interface_config_t config = {
      .spics_io_num = INTEGER_ARGUMENT(1),
      .clock_speed_hz = INTEGER_ARGUMENT(2),
      .mode = INTEGER_ARGUMENT(3),
      .queue_size = 1,
      // Without this, the classic chip refuses a display's clock of more than 26 MHz.
      .flags = SPI_DEVICE_NO_DUMMY,
  };
  spi_device_handle_t device;
  throw_on_error(the, spi_bus_add_device(INTEGER_ARGUMENT(0), &config, &device));
  return_handle(the, device);
}

void tin_transfer_spi(xsMachine *the) {
  spi_device_handle_t device = get_resource(the);
  bytes_t output = get_bytes_argument(the, 1);
  if (output.length == 0) return;
  spi_transaction_t transaction = {.length = 8 * output.length, .tx_buffer = output.data};
  if (xsmcArgc > 2) transaction.rx_buffer = get_bytes_argument(the, 2).data;
  throw_on_error(the, spi_device_polling_transmit(device, &transaction));
}

void tin_close_spi_device(xsMachine *the) {
  throw_on_error(the, spi_bus_remove_device(take_resource(the)));
}
