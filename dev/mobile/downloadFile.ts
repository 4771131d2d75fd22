import type { RemoteContent, SharedFile } from '@tinwire/mobile/lib/services/services';

async function fetchContent({ url, headers }: RemoteContent): Promise<Blob> {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`Request to ${url} failed with status ${response.status}`);
  return response.blob();
}

/** Stands in for the share sheet in the browser preview. */
export async function downloadFile({ filename, mimeType, content }: SharedFile): Promise<void> {
  const data = content instanceof Uint8Array ? content : await fetchContent(content);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([data], { type: mimeType }));
  link.download = filename;
  link.click();
  URL.revokeObjectURL(link.href);
}
