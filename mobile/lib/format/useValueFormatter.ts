import type { Variable, VariableValue } from '@tinwire/protocol';
import { useTranslation } from 'react-i18next';
import { useFormatters } from './useFormatters';

const NO_VALUE = '–';
const COORDINATE_FRACTION_DIGITS = 5;

/** Formats the values of `variable` without its unit. A switch is on or off; other bools are yes or no. */
export function useValueFormatter({ writable }: Pick<Variable, 'writable'>) {
  const { t } = useTranslation('common', { keyPrefix: 'values' });
  const { formatMeasurement } = useFormatters();

  return function formatValue(value: VariableValue | undefined): string {
    switch (typeof value) {
      case 'undefined':
        return NO_VALUE;
      case 'number':
        return formatMeasurement(value);
      case 'string':
        return value.trim() || NO_VALUE;
      case 'boolean':
        return writable ? t(value ? 'on' : 'off') : t(value ? 'yes' : 'no');
      case 'object':
        // Map apps expect decimal points in every language.
        return [value.lat, value.lon]
          .map((degrees) => degrees.toFixed(COORDINATE_FRACTION_DIGITS))
          .join(', ');
    }
  };
}
