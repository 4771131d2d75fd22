import { MAX_ASSISTANT_TEXT_LENGTH, type Device } from '@tinwire/protocol';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { updateComposer, useComposerStore } from '../../lib/assistant/composer';
import { useIsOnline } from '../../lib/stores/connection';
import { Banner, PillInput } from '../ui';
import { DeviceChip, ScriptChip } from './ContextChips';

interface ComposerProps {
  device?: Device;
  isBusy: boolean;
  onAsk: (text: string) => void;
}

export function Composer({ device, isBusy, onAsk }: ComposerProps) {
  const { t } = useTranslation('assistant');
  const isOnline = useIsOnline();
  const { mode, text } = useComposerStore();
  // `maxLength` would cut a pasted script without a word.
  const isTooLong = text.trim().length > MAX_ASSISTANT_TEXT_LENGTH;

  function sendText() {
    onAsk(text.trim());
    updateComposer({ text: '' });
  }

  return (
    <View style={styles.composer}>
      {isTooLong && <Banner tone="error" message={t('errors.tooLong')} />}
      {device && (
        <View style={styles.chips}>
          <DeviceChip device={device} />
          {mode !== 'write' && text === '' && (
            <ScriptChip device={device} mode={mode} disabled={!isOnline || isBusy} onAsk={onAsk} />
          )}
        </View>
      )}
      <PillInput
        multiline
        numberOfLines={text === '' ? 1 : undefined}
        placeholder={t(`placeholder.${mode}`)}
        value={text}
        disabled={!isOnline}
        sendDisabled={isBusy || isTooLong}
        onChangeText={(newText) => updateComposer({ text: newText })}
        onSend={sendText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
