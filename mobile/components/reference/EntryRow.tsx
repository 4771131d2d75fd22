import type { ReferenceEntry } from '@tinwire/reference';
import { fontSize, getSyntaxColors } from '@tinwire/theme';
import { StyleSheet, View } from 'react-native';
import { spacing, usePalette } from '../../constants/theme';
import { Icon, IconDisc, Text, Touchable } from '../ui';
import { openReferenceEntry } from './navigation';
import { TOPIC_ICONS } from './topics';

/** A name has the colour that it has in the editor. */
const NAME_COLORS = {
  keyword: 'keyword',
  syntax: 'literal',
  command: 'command',
  peripheral: 'command',
  method: 'command',
  event: 'text',
} as const;

/** Lets the long name of a method wrap after its dot. */
const ZERO_WIDTH_SPACE = '\u200b';

interface EntryRowProps {
  entry: ReferenceEntry;
  name?: string;
  showsTopic?: boolean;
}

export function EntryRow({ entry, name = entry.command, showsTopic }: EntryRowProps) {
  const color = getSyntaxColors(usePalette())[NAME_COLORS[entry.kind]];
  return (
    <Touchable onPress={() => openReferenceEntry(entry.id)} style={styles.row}>
      {showsTopic && <IconDisc size={32} {...TOPIC_ICONS[entry.topic]} />}
      <View style={styles.texts}>
        <Text variant="code" style={[styles.name, { color }]}>
          {name.replace(/\b\./, `.${ZERO_WIDTH_SPACE}`)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {entry.summary}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm + 2,
  },
  texts: { flex: 1, gap: 2 },
  name: { fontSize: fontSize.md },
});
