import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { t } from 'i18next';
import { TranslatedError } from '../errors';
import type { RemoteContent, SharedFile } from './services';

/** Native code streams the response into `file`, so none of it passes through JavaScript. */
async function downloadContent({ url, headers }: RemoteContent, file: File): Promise<void> {
  try {
    await File.downloadFileAsync(url, file, { headers, idempotent: true });
  } catch (cause) {
    throw new TranslatedError(t('errors.download-failed'), { cause });
  }
}

/** Opens the system's share sheet with a copy of the file in the cache directory. */
export async function shareFile({ filename, mimeType, content }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, filename);
  if (content instanceof Uint8Array) {
    file.create({ overwrite: true });
    file.write(content);
  } else {
    await downloadContent(content, file);
  }
  await shareAsync(file.uri, { mimeType });
}
