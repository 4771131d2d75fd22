import { t } from 'i18next';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < KILOBYTE) return t('files:sizes.bytes', { amount: sizeBytes });
  const kilobytes = roundToTenth(sizeBytes / KILOBYTE);
  if (kilobytes < KILOBYTE) return t('files:sizes.kilobytes', { amount: kilobytes });
  return t('files:sizes.megabytes', { amount: roundToTenth(sizeBytes / MEGABYTE) });
}
