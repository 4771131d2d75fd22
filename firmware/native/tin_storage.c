// The partition under embedded:storage/files, and its free space, which that module does not report.
#include "tin_binding.h"

#include <sys/param.h>

#include "esp_flash.h"
#include "esp_flash_chips/esp_flash_types.h"
#include "esp_littlefs.h"
#include "esp_partition.h"

#define PARTITION_LABEL "storage"
// The range of 24-bit flash addresses.
#define MAX_FLASH_BYTES (16 * 1024 * 1024)

// One image serves every flash size, so the partition table cannot say where the files end.
void tin_register_file_partition(xsMachine *the) {
  esp_flash_t *chip = esp_flash_default_chip;
  // ESP-IDF has limited the chip to the 4 MB that the image header declares.
  throw_on_error(the, esp_flash_get_physical_size(chip, &chip->size));

  const esp_partition_t *last_slot =
      esp_partition_find_first(ESP_PARTITION_TYPE_APP, ESP_PARTITION_SUBTYPE_APP_OTA_1, NULL);
  size_t offset = last_slot->address + last_slot->size;
  size_t size = MIN(chip->size, MAX_FLASH_BYTES) - offset;
  throw_on_error(the, esp_partition_register_external(chip, offset, size, PARTITION_LABEL,
                                                      ESP_PARTITION_TYPE_DATA,
                                                      ESP_PARTITION_SUBTYPE_DATA_LITTLEFS, NULL));
}

void tin_get_free_file_bytes(xsMachine *the) {
  size_t total_bytes, used_bytes;
  throw_on_error(the, esp_littlefs_info(PARTITION_LABEL, &total_bytes, &used_bytes));
  xsmcSetInteger(xsResult, total_bytes - used_bytes);
}
