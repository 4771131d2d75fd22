import { millisecondsInHour } from 'date-fns/constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getServerTime, useClock } from '../../lib/clock';
import { useFormatters } from '../../lib/format/useFormatters';
import { resolvePeriod, shiftPeriod, type Period } from '../../lib/history/period';
import { SegmentedControl, Sheet, Stepper } from '../ui';
import { PeriodForm } from './PeriodForm';

const PRESETS_MS = [1, 6, 24].map((hours) => hours * millisecondsInHour);

interface PeriodPickerProps {
  period: Period;
  onChange: (period: Period) => void;
}

export function PeriodPicker({ period, onChange }: PeriodPickerProps) {
  const { t } = useTranslation('dashboard', { keyPrefix: 'period' });
  const { formatDateTime, formatDuration, formatTimeRange } = useFormatters();
  const [isFormOpen, setIsFormOpen] = useState(false);
  const periodText = useClock((now) => {
    const { startTs, endTs } = resolvePeriod(period, now);
    return period.endTs === null
      ? `${formatDateTime(startTs)} – ${t('now')}`
      : formatTimeRange(startTs, endTs);
  });

  function chooseOption(option: number | 'custom'): void {
    if (option === 'custom') setIsFormOpen(true);
    else onChange({ durationMs: option, endTs: null });
  }

  function submitForm(customPeriod: Period): void {
    setIsFormOpen(false);
    onChange(customPeriod);
  }

  return (
    <>
      <SegmentedControl<number | 'custom'>
        label={t('label')}
        options={[
          ...PRESETS_MS.map((value) => ({ value, label: formatDuration(value) })),
          { value: 'custom', label: t('custom') },
        ]}
        value={PRESETS_MS.includes(period.durationMs) ? period.durationMs : 'custom'}
        onChange={chooseOption}
      />
      <Stepper
        text={periodText}
        previousLabel={t('earlier')}
        nextLabel={t('later')}
        hasNext={period.endTs !== null}
        onStep={(direction) => onChange(shiftPeriod(period, direction, getServerTime()))}
      />
      {isFormOpen && (
        <Sheet title={t('title')} onClose={() => setIsFormOpen(false)}>
          <PeriodForm initialPeriod={period} onSubmit={submitForm} />
        </Sheet>
      )}
    </>
  );
}
