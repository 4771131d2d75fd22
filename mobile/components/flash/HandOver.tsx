import type { SetupMode, Step } from '@tinwire/flasher';
import type { Device } from '@tinwire/protocol';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useDevices } from '../../lib/api/devices';
import { useUser } from '../../lib/api/user';
import { copyToClipboard } from '../../lib/clipboard';
import { useServices } from '../../lib/services/services';
import { NameStep } from '../onboarding/NameStep';
import { Button, ListGroup, QueryState, Screen, StackHeader, Text } from '../ui';
import { findHandedOverDevice } from './findHandedOverDevice';
import { SetupLayout } from './SetupLayout';
import { StepList } from './StepList';
import { useSetupCompletion } from './useSetupCompletion';

interface HandOverProps {
  mode: SetupMode;
  deviceId?: string;
}

/** Sends the user of a phone without USB serial to the browser page, and watches for the board. */
export function HandOver(props: HandOverProps) {
  const devicesQuery = useDevices();
  if (devicesQuery.data) {
    return <BoardWatcher {...props} devices={devicesQuery.data} />;
  }
  return (
    <Screen header={<Header mode={props.mode} />}>
      <QueryState query={devicesQuery}>{() => null}</QueryState>
    </Screen>
  );
}

function Header({ mode }: { mode: SetupMode }) {
  const { t } = useTranslation('flash');
  return <StackHeader leading="close" title={t(`titles.${mode}`)} />;
}

function BoardWatcher({ mode, deviceId, devices }: HandOverProps & { devices: Device[] }) {
  const [initialDevices] = useState(devices);
  // A board that has been online also reconnects through its old network, as soon as the computer
  // powers it. The server cannot tell that from a finished set-up, so only the user can end it.
  const endsManually = initialDevices.some(
    ({ id, status }) => id === deviceId && status !== 'provisioning',
  );
  const device = endsManually ? undefined : findHandedOverDevice(initialDevices, devices);
  // A board that is moved to a charger goes offline for a moment, and still counts as set up.
  const connectedDevice = device && device.status !== 'provisioning' ? device : null;
  useSetupCompletion(mode, connectedDevice);

  if (connectedDevice && mode === 'guide') {
    return <NameStep header={<Header mode={mode} />} device={connectedDevice} />;
  }
  return <Instructions mode={mode} device={device} endsManually={endsManually} />;
}

interface InstructionsProps {
  mode: SetupMode;
  device?: Device;
  endsManually: boolean;
}

function Instructions({ mode, device, endsManually }: InstructionsProps) {
  const { t } = useTranslation(['flash', 'common']);
  const url = `${useServices().serverUrl}/flash`;
  const email = useUser().data?.email;
  const accountHint = email && t('handOver.account', { email });
  const steps: Step[] = [
    { number: 1, status: device ? 'done' : 'active', title: t('handOver.open') },
    {
      number: 2,
      status: device ? 'active' : 'pending',
      title: t(mode === 'wifi' ? 'handOver.chooseWifi' : 'handOver.follow'),
      detail: device ? t('handOver.found', { name: device.name }) : accountHint,
      isBusy: device !== undefined,
    },
    {
      number: 3,
      status: 'pending',
      title: t('handOver.return'),
      detail: endsManually ? undefined : t('handOver.returnDetail'),
    },
  ];

  return (
    <SetupLayout
      header={<Header mode={mode} />}
      scene="computer"
      title={t('handOver.title')}
      message={t('handOver.message')}
      footer={
        <>
          <Button
            icon="share-outline"
            label={t('handOver.share')}
            onPress={() => void Share.share({ url })}
          />
          <Button
            variant="plain"
            label={t('handOver.copy')}
            onPress={() => void copyToClipboard(url, t('handOver.copied'))}
          />
          {endsManually && (
            <Button
              variant="secondary"
              label={t('common:actions.done')}
              onPress={() => router.dismissTo('/devices')}
            />
          )}
        </>
      }
    >
      <ListGroup>
        <Text selectable variant="headline" color="accent" align="center" style={styles.address}>
          {url}
        </Text>
      </ListGroup>
      <StepList steps={steps} />
    </SetupLayout>
  );
}

const styles = StyleSheet.create({
  address: { padding: spacing.lg },
});
