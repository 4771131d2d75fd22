import { addDays, isSameDay } from 'date-fns';
import { millisecondsInHour } from 'date-fns/constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getServerTime } from '../../lib/clock';
import { useFormatters } from '../../lib/format/useFormatters';
import { resolvePeriod, type Period } from '../../lib/history/period';
import { parsePeriod, type PeriodErrors, type PeriodFields } from '../../lib/map/parsePeriod';
import { Button, Stepper, TextField } from '../ui';

interface PeriodFormProps {
  initialPeriod: Period;
  onSubmit: (period: Period) => void;
}

export function PeriodForm({ initialPeriod, onSubmit }: PeriodFormProps) {
  const { t } = useTranslation('dashboard', { keyPrefix: 'period' });
  const { decimalSeparator, formatDay, formatNumber, formatTime } = useFormatters();
  const [errors, setErrors] = useState<PeriodErrors>({});
  const [fields, setFields] = useState((): PeriodFields => {
    const { startTs } = resolvePeriod(initialPeriod, getServerTime());
    const hours = formatNumber(initialPeriod.durationMs / millisecondsInHour);
    return { dayTs: startTs, startTime: formatTime(startTs), hours };
  });

  function changeFields(changes: Partial<PeriodFields>): void {
    setFields({ ...fields, ...changes });
    setErrors({});
  }

  function submitFields(): void {
    const result = parsePeriod(fields, { now: getServerTime(), decimalSeparator });
    if ('period' in result) onSubmit(result.period);
    else setErrors(result.errors);
  }

  return (
    <>
      <Stepper
        text={formatDay(fields.dayTs)}
        previousLabel={t('previousDay')}
        nextLabel={t('nextDay')}
        hasNext={!isSameDay(fields.dayTs, getServerTime())}
        onStep={(direction) => changeFields({ dayTs: addDays(fields.dayTs, direction).getTime() })}
      />
      <TextField
        label={t('startTime')}
        value={fields.startTime}
        error={errors.startTime && t(`errors.${errors.startTime}`)}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        selectTextOnFocus
        onChangeText={(startTime) => changeFields({ startTime })}
        onSubmitEditing={submitFields}
      />
      <TextField
        label={t('hours')}
        value={fields.hours}
        hint={t('hoursHint')}
        error={errors.hours && t(`errors.${errors.hours}`)}
        keyboardType="decimal-pad"
        selectTextOnFocus
        onChangeText={(hours) => changeFields({ hours })}
        onSubmitEditing={submitFields}
      />
      <Button label={t('submit')} onPress={submitFields} />
    </>
  );
}
