import type { AssistantMode } from '@tinwire/protocol';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { applyOpacity, createStyles, radius, spacing } from '../../constants/theme';
import { useDevice } from '../../lib/api/devices';
import { Text } from '../ui';

interface QuestionBubbleProps {
  text: string;
  mode: AssistantMode;
  deviceId?: string | null;
}

export function QuestionBubble({ text, mode, deviceId }: QuestionBubbleProps) {
  const { t } = useTranslation('assistant');
  const styles = useStyles();
  const { data: device } = useDevice(deviceId ?? undefined);
  return (
    <View style={styles.question}>
      <View style={styles.bubble}>
        <Text selectable>{text}</Text>
      </View>
      <Text variant="footnote" color="textSecondary" align="right">
        {t(`modes.${mode}`)}
        {device && ` · ${device.name}`}
      </Text>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  question: { maxWidth: '85%', alignSelf: 'flex-end', alignItems: 'flex-end', gap: spacing.xs },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm + 2,
    borderRadius: radius.xl,
    borderBottomRightRadius: radius.sm,
    backgroundColor: applyOpacity(palette.accent, 0.14),
  },
}));
