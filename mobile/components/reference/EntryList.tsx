import type { ReferenceEntry, ReferenceTopic } from '@tinwire/reference';
import { SectionList, View } from 'react-native';
import { createStyles, radius, spacing } from '../../constants/theme';
import { IconDisc, Text } from '../ui';
import { EntryRow } from './EntryRow';
import { TOPIC_ICONS } from './topics';

/** Fills the tallest phone screen. */
const INITIAL_ROW_COUNT = 16;

interface EntrySection {
  key: string;
  title: string;
  /** Without it, each row shows its own topic. */
  topic?: ReferenceTopic;
  data: ReferenceEntry[];
}

export function EntryList({ sections }: { sections: EntrySection[] }) {
  const styles = useStyles();
  return (
    <SectionList
      sections={sections}
      keyExtractor={({ id }) => id}
      renderSectionHeader={({ section }) => <SectionHeader section={section} />}
      renderItem={({ item, index, section }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.firstRow,
            index === section.data.length - 1 && styles.lastRow,
          ]}
        >
          <EntryRow entry={item} showsTopic={!section.topic} />
        </View>
      )}
      initialNumToRender={INITIAL_ROW_COUNT}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

function SectionHeader({ section: { title, topic } }: { section: EntrySection }) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {topic && <IconDisc size={28} {...TOPIC_ICONS[topic]} />}
      <Text
        role="heading"
        variant={topic ? 'headline' : 'captionEmphasized'}
        color={topic ? 'textPrimary' : 'textSecondary'}
        style={styles.title}
      >
        {title}
      </Text>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  content: { paddingHorizontal: spacing.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  row: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  lastRow: {
    marginBottom: spacing.lg,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
}));
