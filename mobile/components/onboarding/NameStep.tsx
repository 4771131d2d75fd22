import type { Device } from '@tinwire/protocol';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateDevice } from '../../lib/api/devices';
import { describeError } from '../../lib/errors';
import { NameField } from '../flash/NameField';
import { SetupLayout } from '../flash/SetupLayout';
import { TipList } from '../flash/TipList';
import { Button } from '../ui';

/** The guide's last step. An empty field keeps the name that the board has. */
export function NameStep({ header, device }: { header: ReactNode; device: Device }) {
  const { t } = useTranslation('flash');
  const [name, setName] = useState('');
  const update = useUpdateDevice(device.id);

  function saveName() {
    update.mutate(
      { name: name.trim() || device.name },
      { onSuccess: () => router.replace(`/devices/${device.id}`) },
    );
  }

  return (
    <SetupLayout
      header={header}
      scene="online"
      title={t('headlines.naming.title')}
      message={t('headlines.naming.message')}
      footer={
        <Button label={t('actions.openDashboard')} loading={update.isPending} onPress={saveName} />
      }
    >
      <NameField
        value={name}
        hint={t('name.hint', { name: device.name })}
        error={update.isError ? describeError(update.error) : undefined}
        onChangeText={setName}
        onSubmitEditing={saveName}
      />
      <TipList
        tips={[
          {
            name: 'anyCharger',
            title: t('tips.anyCharger.title'),
            message: t('tips.anyCharger.message'),
          },
        ]}
      />
    </SetupLayout>
  );
}
