import { useBoardSetup, type Flasher, type SetupView } from '@tinwire/flasher';
import { helpCircleOutline } from 'ionicons/icons';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { client } from '../shared/client';
import { Button } from '../shared/ui/Button';
import { Icon } from '../shared/ui/Icon';
import { BoardReview } from './BoardReview';
import { CredentialsForm } from './CredentialsForm';
import styles from './FlashPage.module.css';
import { Hero } from './Hero';
import { NetworkList } from './NetworkList';
import { StepList } from './StepList';
import { TipList } from './TipList';

export function FlashPage({ flasher }: { flasher: Flasher }) {
  const { t } = useTranslation('flash');
  const view = useBoardSetup(
    { flasher, api: client.api, serverUrl: location.origin, mode: 'flash' },
    'browser',
  );
  const { job, panel, wifiForm } = view;
  const isFlashing = job.state === 'flashing';

  useEffect(() => {
    if (!isFlashing) return;
    const confirmUnload = (event: Event) => event.preventDefault();
    addEventListener('beforeunload', confirmUnload);
    return () => removeEventListener('beforeunload', confirmUnload);
  }, [isFlashing]);

  return (
    <div className={styles.page}>
      <form className={styles.main} onSubmit={(event) => event.preventDefault()}>
        <Hero scene={view.scene} />
        <hgroup aria-live="polite">
          <h2>{view.title}</h2>
          <p>{view.message}</p>
        </hgroup>
        {panel === 'remedies' && <TipList tips={view.tips} />}
        {panel === 'review' && <BoardReview view={view} />}
        {panel === 'wifi' && wifiForm.hasSelection && (
          <CredentialsForm form={wifiForm} isJoining={job.phase === 'joining'} />
        )}
        {panel === 'wifi' && !wifiForm.hasSelection && (
          <NetworkList form={wifiForm} isScanning={job.phase === 'scanning'} />
        )}
        <Actions view={view} />
      </form>
      <div className={styles.side}>
        <StepList steps={view.steps} />
        {job.state !== 'failed' && job.state !== 'done' && (
          <details>
            <summary>
              <Icon icon={helpCircleOutline} size={24} />
              {t('help')}
            </summary>
            <TipList tips={view.tips} />
          </details>
        )}
      </div>
    </div>
  );
}

/** The primary button submits the form, so Enter in a field clicks it. */
function Actions({ view: { actions, job } }: { view: SetupView }) {
  const { t } = useTranslation('flash');
  return (
    <div className={styles.actions}>
      {actions.map(({ label, run, isPrimary, isBusy }, index) => (
        <Button
          key={index}
          type={isPrimary ? 'submit' : 'button'}
          variant={isPrimary ? 'primary' : 'secondary'}
          label={label}
          isLoading={isBusy}
          onClick={run}
        />
      ))}
      {job.state === 'done' && (
        <>
          <Button
            variant="primary"
            label={t('actions.openEditor')}
            onClick={() => location.assign(`/editor?device=${job.device?.id}`)}
          />
          <Button label={t('actions.addAnother')} onClick={() => location.reload()} />
        </>
      )}
    </div>
  );
}
