import AsyncStorage from '@react-native-async-storage/async-storage';

/** Android cannot read an entry above 2 MB, and a code point takes up to 4 bytes. */
const CHUNK_PATTERN = /.{1,100000}/gsu;

function listChunkKeys(key: string, chunkCount: number): string[] {
  return Array.from({ length: chunkCount }, (_, index) => `${key}.${index}`);
}

async function readChunkKeys(key: string): Promise<string[]> {
  return listChunkKeys(key, Number(await AsyncStorage.getItem(key)));
}

/** AsyncStorage for large values. The entry `key` holds the number of chunks. */
export const chunkedStorage = {
  async getItem(key: string): Promise<string | null> {
    const entries = await AsyncStorage.multiGet(await readChunkKeys(key));
    return entries.length > 0 ? entries.map(([, chunk]) => chunk).join('') : null;
  },

  async setItem(key: string, value: string): Promise<void> {
    const chunks = value.match(CHUNK_PATTERN) ?? [];
    const chunkCount = Math.max(chunks.length, (await readChunkKeys(key)).length);
    // One atomic write, which also blanks the chunks that a longer value left behind.
    await AsyncStorage.multiSet([
      [key, String(chunks.length)],
      ...listChunkKeys(key, chunkCount).map((chunkKey, index): [string, string] => [
        chunkKey,
        chunks[index] ?? '',
      ]),
    ]);
  },

  async removeItem(key: string): Promise<void> {
    await AsyncStorage.multiRemove([key, ...(await readChunkKeys(key))]);
  },
};
