import { isScriptBlock, verifyAnswer } from '@tinwire/reference/answers';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { Exchange } from '../../lib/api/assistant';
import { useSelectedDevice } from '../../lib/assistant/useSelectedDevice';
import { CodeBlock } from '../code/CodeBlock';
import { Badge, Icon, Text } from '../ui';
import { Markdown } from './Markdown';
import { useInsertion } from './useInsertion';
import { VerificationWarning } from './VerificationWarning';

export function Answer({ exchange }: { exchange: Exchange }) {
  const { t } = useTranslation('assistant');
  const { answer } = exchange;
  // The app's own reference decides, whatever the server has stored about the answer.
  const verification = useMemo(() => verifyAnswer(answer, answer.chip), [answer]);
  const selectedDevice = useSelectedDevice();
  const { insertScript, sheet } = useInsertion(exchange, answer.deviceId ?? selectedDevice?.id);

  const renderCode = useCallback(
    (code: string, language?: string) => {
      const onPress = () => void insertScript(code);
      const action = { label: t('insert.action'), icon: 'code-slash', onPress } as const;
      return <CodeBlock code={code} action={isScriptBlock(code, language) ? action : undefined} />;
    },
    [insertScript, t],
  );

  return (
    <View role="article" aria-label={t('answer.label')} style={styles.answer}>
      {answer.source === 'reference' && (
        <View style={styles.source}>
          <Icon name="book-outline" size={14} color="textSecondary" />
          <Text variant="caption" color="textSecondary" style={styles.sourceLabel}>
            {t('answer.fromReference')}
          </Text>
        </View>
      )}
      <VerificationWarning {...verification} />
      <Markdown text={answer.text} renderCode={renderCode} />
      {verification.verified && (
        <Badge color="statusSuccess" icon="shield-checkmark" label={t('answer.verified')} />
      )}
      {sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { gap: spacing.sm + 2 },
  source: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    marginBottom: -spacing.xs,
  },
  sourceLabel: { flex: 1 },
});
