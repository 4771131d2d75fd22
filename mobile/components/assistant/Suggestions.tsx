import type { AssistantMode } from '@tinwire/protocol';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET, spacing } from '../../constants/theme';
import { CodeText } from '../code/CodeText';
import { Icon, IconDisc, ListGroup, Text, Touchable } from '../ui';

const MODE_ICONS = {
  write: 'sparkles-outline',
  explain: 'bulb-outline',
  fix: 'build-outline',
} as const;

/** Typical mistakes, which are the same in every language. */
const FIX_PROMPTS = ['delay(1000)', 'publish_valeu("temp", 21)'];

interface SuggestionsProps {
  mode: AssistantMode;
  disabled: boolean;
  onAsk: (text: string) => void;
}

/** The empty state. */
export function Suggestions({ mode, disabled, onAsk }: SuggestionsProps) {
  const { t } = useTranslation('assistant', { keyPrefix: 'empty' });
  const prompts = mode === 'fix' ? FIX_PROMPTS : t(`${mode}.prompts`, { returnObjects: true });
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <View style={styles.introduction}>
        <IconDisc icon={MODE_ICONS[mode]} size={56} />
        <Text role="heading" variant="title" align="center">
          {t(`${mode}.title`)}
        </Text>
        <Text color="textSecondary" align="center">
          {t(`${mode}.message`)}
        </Text>
      </View>
      <ListGroup title={t('suggestions')}>
        {prompts.map((prompt) => (
          <Touchable
            key={prompt}
            disabled={disabled}
            onPress={() => onAsk(prompt)}
            style={[styles.row, disabled && styles.disabled]}
          >
            <View style={styles.prompt}>
              {mode === 'fix' ? <CodeText code={prompt} /> : <Text>{prompt}</Text>}
            </View>
            <Icon name="arrow-up-circle-outline" color="accent" />
          </Touchable>
        ))}
      </ListGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  introduction: { maxWidth: 320, alignSelf: 'center', alignItems: 'center', gap: spacing.sm },
  row: {
    minHeight: MIN_TOUCH_TARGET + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  prompt: { flex: 1 },
  disabled: { opacity: 0.45 },
});
