import type { SetupView } from '@tinwire/flasher';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '../../lib/navigation';
import { useBackButton } from '../../lib/useBackButton';
import { ConfirmSheet, IconButton, Sheet, StackHeader } from '../ui';
import { StepSegments } from './StepSegments';
import { TipList } from './TipList';

export function SetupHeader({ view }: { view: SetupView }) {
  const { t } = useTranslation('flash');
  const [openSheet, setOpenSheet] = useState<'help' | 'leave' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { mode, job, steps, stepNumber, tips } = view;
  const isUnfinished = job.device !== null && job.state !== 'done';

  useBackButton(() => setOpenSheet('leave'), isUnfinished);

  return (
    <>
      <StackHeader
        leading="close"
        title={t(`titles.${mode}`)}
        subtitle={t('stepCount', { number: stepNumber, total: steps.length })}
        onBack={isUnfinished ? () => setOpenSheet('leave') : goBack}
        actions={
          job.state !== 'failed' && (
            <IconButton
              icon="help-circle-outline"
              label={t('help')}
              onPress={() => setOpenSheet('help')}
            />
          )
        }
      />
      <StepSegments steps={steps} />
      {openSheet === 'help' && (
        <Sheet title={t('help')} onClose={closeSheet}>
          <TipList tips={tips} />
        </Sheet>
      )}
      {openSheet === 'leave' && (
        <ConfirmSheet
          title={t('leave.title')}
          message={t(job.state === 'flashing' ? 'leave.whileWriting' : 'leave.message')}
          confirmLabel={t('leave.confirm')}
          onConfirm={goBack}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
