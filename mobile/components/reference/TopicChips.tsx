import type { ReferenceTopic } from '@tinwire/reference';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { Chip } from '../ui';
import { TOPICS } from './topics';

interface TopicChipsProps {
  /** Null selects all topics. */
  selectedTopic: ReferenceTopic | null;
  onSelect: (topic: ReferenceTopic | null) => void;
}

export function TopicChips({ selectedTopic, onSelect }: TopicChipsProps) {
  const { t } = useTranslation('reference');
  return (
    <View role="radiogroup" aria-label={t('topicFilter')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {[null, ...TOPICS].map((topic) => (
          <Chip
            key={topic ?? 'all'}
            label={topic ? t(`topics.${topic}`) : t('allTopics')}
            selected={topic === selectedTopic}
            onPress={() => onSelect(topic)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
