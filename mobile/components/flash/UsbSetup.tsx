import { useBoardSetup, type Flasher, type SetupMode, type SetupView } from '@tinwire/flasher';
import { useEffect } from 'react';
import { useClient } from '../../lib/api/client';
import { playHaptic } from '../../lib/haptics';
import { useServices } from '../../lib/services/services';
import { NameStep } from '../onboarding/NameStep';
import { Button } from '../ui';
import { BoardReview } from './BoardReview';
import { CredentialsForm } from './CredentialsForm';
import { NetworkList } from './NetworkList';
import { SetupHeader } from './SetupHeader';
import { SetupLayout } from './SetupLayout';
import { StepList } from './StepList';
import { TipList } from './TipList';
import { useSetupCompletion } from './useSetupCompletion';

interface UsbSetupProps {
  flasher: Flasher;
  mode: SetupMode;
  deviceId?: string;
}

export function UsbSetup(props: UsbSetupProps) {
  const { api } = useClient();
  const { serverUrl } = useServices();
  const view = useBoardSetup({ ...props, api, serverUrl });
  const { job, mode, scene, title, message, actions } = view;
  const onlineDevice = job.state === 'done' ? job.device : null;
  const errorCode = job.error ?? job.wifiError;

  useSetupCompletion(mode, onlineDevice);
  useEffect(() => {
    if (errorCode) {
      playHaptic('error');
    }
  }, [errorCode]);

  const header = <SetupHeader view={view} />;
  if (onlineDevice && mode === 'guide') {
    return <NameStep header={header} device={onlineDevice} />;
  }
  const buttons = actions.map(({ label, run, isPrimary, isBusy }, index) => (
    <Button
      key={index}
      variant={isPrimary ? 'primary' : 'plain'}
      label={label}
      loading={isBusy}
      onPress={run}
    />
  ));
  return (
    <SetupLayout
      header={header}
      scene={scene}
      title={title}
      message={message}
      footer={buttons.length > 0 && buttons}
    >
      <SetupPanel view={view} />
    </SetupLayout>
  );
}

function SetupPanel({ view }: { view: SetupView }) {
  const { panel, mode, job, steps, tips, wifiForm } = view;
  switch (panel) {
    case 'steps':
      return <StepList steps={steps} />;
    case 'remedies':
      return (
        <>
          <StepList steps={steps.filter(({ status }) => status === 'failed')} />
          <TipList tips={tips} />
        </>
      );
    case 'review':
      return (
        <>
          <BoardReview view={view} />
          {mode === 'guide' && <TipList tips={tips} />}
        </>
      );
    case 'wifi':
      return wifiForm.hasSelection ? (
        <CredentialsForm form={wifiForm} isJoining={job.phase === 'joining'} />
      ) : (
        <NetworkList form={wifiForm} isScanning={job.phase === 'scanning'} />
      );
  }
}
