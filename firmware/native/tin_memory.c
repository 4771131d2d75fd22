// A file of its own, because the engine's private header conflicts with xsmc.h.
#include "xsAll.h"

void tin_get_free_chunk_bytes(txMachine *the) {
  fxCollectGarbage(the);
  fxInteger(the, mxResult, the->maximumChunksSize - the->currentChunksSize);
}
