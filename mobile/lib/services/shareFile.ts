import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { SharedFile } from './services';

/** Opens the system's share sheet with a copy of the file in the cache directory. */
export async function shareFile({ filename, mimeType, content }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, filename);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}
