import type { SetupView } from '@tinwire/flasher';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { Badge, ListGroup, ListRow, Text, Toggle } from '../ui';
import { NameField } from './NameField';

export function BoardReview({ view }: { view: SetupView }) {
  const { t } = useTranslation('flash');
  const { job, facts, firmware, installForm: form } = view;
  const scriptName = job.knownDevice?.scriptName;
  return (
    <>
      <ListGroup>
        <View style={styles.summary}>
          {job.knownDevice ? (
            <Badge color="statusSuccess" icon="checkmark-circle" label={t('review.knownBoard')} />
          ) : (
            <Badge color="accent" icon="add-circle" label={t('review.newBoard')} />
          )}
          <View style={styles.facts}>
            {facts.map(({ label, value }) => (
              <View
                key={label}
                accessible
                role="group"
                aria-label={`${label}: ${value}`}
                style={styles.fact}
              >
                <Text variant="caption" color="textSecondary">
                  {label}
                </Text>
                <Text variant="headline">{value}</Text>
              </View>
            ))}
          </View>
        </View>
        {firmware && <ListRow icon="download-outline" {...firmware} />}
      </ListGroup>
      {form.hasNameField && <NameField value={form.name} onChangeText={form.setName} />}
      {scriptName && (
        <ListGroup>
          <ListRow
            title={t('review.stopScript')}
            subtitle={t('review.stopScriptHint', { scriptName })}
            trailing={
              <Toggle
                label={t('review.stopScript')}
                value={form.shouldStopScript}
                onChange={form.setShouldStopScript}
              />
            }
          />
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, padding: spacing.lg },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  fact: { flexGrow: 1 },
});
