import { MAX_STRING_VALUE_LENGTH } from '@tinwire/protocol';
import { useTranslation } from 'react-i18next';
import { getSliderRange, roundToStep } from '../../lib/dashboard/sliderRange';
import { parseDecimal } from '../../lib/format/parseInput';
import { useFormatters } from '../../lib/format/useFormatters';
import { PromptSheet } from '../ui';
import type { TileState } from './useTileState';

interface ValueSheetProps {
  state: TileState;
  onClose: () => void;
}

/** Edits a writable string, or takes an exact value for a writable number. */
export function ValueSheet(props: ValueSheetProps) {
  return props.state.variable.type === 'string' ? (
    <TextSheet {...props} />
  ) : (
    <NumberSheet {...props} />
  );
}

function TextSheet({ state, onClose }: ValueSheetProps) {
  const { t } = useTranslation('dashboard', { keyPrefix: 'edit' });
  // A text that the board did not confirm is offered again.
  const value = state.command?.value ?? state.value;
  return (
    <PromptSheet
      title={state.label}
      label={t('text')}
      initialValue={typeof value === 'string' ? value : ''}
      submitLabel={t('submit')}
      validate={(text) =>
        text.length > MAX_STRING_VALUE_LENGTH
          ? t('tooLong', { maxLength: MAX_STRING_VALUE_LENGTH })
          : undefined
      }
      onSubmit={state.setValue}
      onClose={onClose}
    />
  );
}

function NumberSheet({ state, onClose }: ValueSheetProps) {
  const { t } = useTranslation('dashboard', { keyPrefix: 'edit' });
  const { decimalSeparator, formatMeasurement } = useFormatters();
  const { unit } = state.variable;
  const range = getSliderRange(state.tile);
  const hint = t('range', { min: formatMeasurement(range.min), max: formatMeasurement(range.max) });
  const parseValue = (text: string) => parseDecimal(text, decimalSeparator) ?? NaN;
  const isInRange = (value: number) => value >= range.min && value <= range.max;

  return (
    <PromptSheet
      title={state.label}
      label={unit ? `${t('number')} (${unit})` : t('number')}
      initialValue={state.value === undefined ? '' : state.valueText}
      submitLabel={t('submit')}
      inputProps={{
        hint,
        selectTextOnFocus: true,
        // The decimal pad of iOS has no minus sign.
        keyboardType: range.min < 0 ? 'numbers-and-punctuation' : 'decimal-pad',
      }}
      validate={(text) => (isInRange(parseValue(text)) ? undefined : hint)}
      onSubmit={(text) => state.setValue(roundToStep(parseValue(text), range))}
      onClose={onClose}
    />
  );
}
