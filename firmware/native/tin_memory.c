// A file of its own, because the engine's private header conflicts with xsmc.h.
#include "xsAll.h"

#include <sys/param.h>

void tin_get_free_memory_bytes(txMachine *the) {
  fxCollectGarbage(the);
  txSize slot_bytes = (the->maximumHeapCount - the->currentHeapCount) * sizeof(txSlot);
  txSize chunk_bytes = the->maximumChunksSize - the->currentChunksSize;
  fxInteger(the, mxResult, MIN(slot_bytes, chunk_bytes));
}
