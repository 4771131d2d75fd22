import type { SharedFile } from '@tinwire/mobile/lib/services/services';

/** Stands in for the share sheet in the browser preview. */
export function downloadFile({ filename, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = filename;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}
