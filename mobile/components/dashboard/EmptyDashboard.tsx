import type { Device } from '@tinwire/protocol';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { CodeBlock } from '../code/CodeBlock';
import { Button, EmptyState } from '../ui';

const EXAMPLE_CODE = 'every 5s\n  publish_value("temp", 21.5)\nend';

export function EmptyDashboard({ device }: { device: Device }) {
  const { t } = useTranslation(['dashboard', 'devices']);

  if (device.status === 'provisioning') {
    return (
      <EmptyState
        icon="construct-outline"
        color="statusWarning"
        title={t('devices:setup.title')}
        message={t('devices:setup.message')}
      >
        <Button
          label={t('devices:setup.resume')}
          onPress={() => router.push(`/flash?deviceId=${device.id}`)}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="grid-outline" title={t('empty.title')} message={t('empty.message')}>
      <CodeBlock code={EXAMPLE_CODE} />
      <Button
        icon="code-slash"
        label={t('empty.action')}
        onPress={() => router.navigate(`/devices/${device.id}/editor`)}
      />
    </EmptyState>
  );
}
