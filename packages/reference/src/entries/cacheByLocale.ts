import type { Locale } from '@tinwire/protocol';

/** Returns a getter that calls `createValue` once for each locale, on first use. */
export function cacheByLocale<Value>(createValue: (locale: Locale) => Value) {
  const values: Partial<Record<Locale, Value>> = {};
  return (locale: Locale): Value => (values[locale] ??= createValue(locale));
}
