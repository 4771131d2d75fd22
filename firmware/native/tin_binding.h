// Shared by the C bindings. src/bindings.ts declares each function and its arguments.
#pragma once

#include "xsmc.h"
#include "xsHost.h"

#include <stdbool.h>
#include <stdlib.h>
#include <string.h>

#include "esp_err.h"

// The SDK turns this diagnostic off, so a missing header would compile to a call with wrong types.
#pragma GCC diagnostic error "-Wimplicit-function-declaration"

#define INTEGER_ARGUMENT(index) xsmcToInteger(xsArg(index))

typedef struct {
  void *data;
  xsUnsignedValue length;
} bytes_t;

static inline void throw_on_error(xsMachine *the, esp_err_t error) {
  if (error != ESP_OK) xsUnknownError("%s", esp_err_to_name(error));
}

static inline void *allocate_zeroed(xsMachine *the, size_t size) {
  void *memory = calloc(1, size);
  if (!memory) throw_on_error(the, ESP_ERR_NO_MEM);
  return memory;
}

// The pointer is valid until XS next allocates, because its collector moves buffers.
static inline bytes_t get_bytes_argument(xsMachine *the, int index) {
  bytes_t bytes;
  xsmcGetBufferReadable(xsArg(index), &bytes.data, &bytes.length);
  return bytes;
}

static inline void return_handle(xsMachine *the, void *resource) {
  xsResult = xsNewHostObject(NULL);
  xsmcSetHostData(xsResult, resource);
}

// Returns the resource of the handle in the first argument.
static inline void *get_resource(xsMachine *the) {
  void *resource = xsmcGetHostData(xsArg(0));
  if (!resource) xsUnknownError("handle is closed");
  return resource;
}

// Also invalidates the handle.
static inline void *take_resource(xsMachine *the) {
  void *resource = get_resource(the);
  xsmcSetHostData(xsArg(0), NULL);
  return resource;
}
