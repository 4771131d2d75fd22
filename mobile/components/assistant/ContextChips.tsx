import { CHIP_NAMES, type AssistantMode, type Device } from '@tinwire/protocol';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevices } from '../../lib/api/devices';
import { updateComposer } from '../../lib/assistant/composer';
import { countErrors, useOpenScript } from '../../lib/assistant/openScript';
import { ActionSheet, Chip } from '../ui';

/** Names the device that questions are about, and opens the picker. */
export function DeviceChip({ device }: { device: Device }) {
  const { t } = useTranslation('assistant', { keyPrefix: 'board' });
  const { data: devices = [] } = useDevices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Chip
        icon="hardware-chip-outline"
        label={device.name}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <ActionSheet
          title={t('title')}
          message={t('message')}
          onClose={() => setIsPickerOpen(false)}
          actions={devices.map(({ id, name, chip }) => ({
            title: name,
            subtitle: CHIP_NAMES[chip],
            icon: 'hardware-chip-outline',
            selected: id === device.id,
            onPress: () => updateComposer({ deviceId: id }),
          }))}
        />
      )}
    </>
  );
}

interface ScriptChipProps {
  device: Device;
  mode: Exclude<AssistantMode, 'write'>;
  disabled: boolean;
  onAsk: (text: string) => void;
}

/** Asks about the script in the device's Editor with one tap. */
export function ScriptChip({ device, mode, disabled, onAsk }: ScriptChipProps) {
  const { t } = useTranslation('assistant', { keyPrefix: 'script' });
  const { filename, content = '' } = useOpenScript(device) ?? {};
  const errorCount = useMemo(() => countErrors(content, device.chip), [content, device.chip]);
  if (content.trim() === '') return null;

  const prompt = t(mode, { filename });
  const showsErrors = mode === 'fix' && errorCount > 0;
  return (
    <Chip
      icon="arrow-up-circle-outline"
      label={showsErrors ? `${prompt} · ${t('errors', { count: errorCount })}` : prompt}
      disabled={disabled}
      onPress={() => onAsk(prompt)}
    />
  );
}
