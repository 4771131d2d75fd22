import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { Button, IconButton } from '../ui';

interface EditorToolbarProps {
  canSave: boolean;
  canSend: boolean;
  onCheck: () => void;
  onSave: () => void;
  onAskAssistant: () => void;
  onSend: () => void;
}

export function EditorToolbar(props: EditorToolbarProps) {
  const { t } = useTranslation('editor');
  return (
    <View style={styles.toolbar}>
      <Button
        compact
        variant="secondary"
        label={t('actions.check')}
        onPress={props.onCheck}
        style={styles.button}
      />
      <Button
        compact
        variant="secondary"
        label={t('actions.save')}
        disabled={!props.canSave}
        onPress={props.onSave}
        style={styles.button}
      />
      <IconButton
        outlined
        icon="sparkles-outline"
        size={20}
        color="textPrimary"
        label={t('actions.askAssistant')}
        onPress={props.onAskAssistant}
      />
      <Button
        compact
        label={t('actions.send')}
        disabled={!props.canSend}
        onPress={props.onSend}
        style={styles.send}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm + 2,
  },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
  send: { flexGrow: 3, paddingHorizontal: spacing.sm },
});
