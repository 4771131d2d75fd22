import { minutesInHour } from 'date-fns/constants';

/** "America/New_York" gives "New York". */
export function getTimeZoneCity(name: string): string {
  return name.slice(name.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** 330 gives "UTC+5:30". */
export function formatUtcOffset(offsetMinutes: number): string {
  const hours = Math.floor(Math.abs(offsetMinutes) / minutesInHour);
  const minutes = Math.abs(offsetMinutes) % minutesInHour;
  return `UTC${offsetMinutes < 0 ? '−' : '+'}${hours}${minutes > 0 ? `:${minutes}` : ''}`;
}

/** Ignores letter case, accents and separators. */
export function matchesTimeZone(name: string, searchText: string): boolean {
  return normalizeName(name).includes(normalizeName(searchText));
}

function normalizeName(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s_./-]/g, '');
}
