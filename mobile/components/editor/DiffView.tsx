import { DIFF_MARKERS, getWrapIndent, useDiffRows, type DiffRow } from '@tinwire/editor';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { applyOpacity, createStyles, spacing } from '../../constants/theme';
import { CodeText } from '../code/CodeText';
import { Badge, Button, Card, Text } from '../ui';

const NO_BREAK_SPACE = '\u00a0';

const MARKER_COLORS = {
  added: 'statusSuccess',
  removed: 'statusError',
  unchanged: 'textSecondary',
} as const;

interface DiffViewProps {
  oldText: string;
  newText: string;
  /** Names the text whose lines are marked as removed. */
  oldLabel: string;
  /** Names the text whose lines are marked as added. */
  newLabel: string;
}

/** A card with the lines in which two scripts differ. It does not scroll by itself. */
export function DiffView({ oldText, newText, oldLabel, newLabel }: DiffViewProps) {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const { rows, hasMoreRows, showMoreRows } = useDiffRows(oldText, newText);

  if (rows.length === 0) {
    return (
      <Card>
        <Text color="textSecondary" align="center">
          {t('diff.equal')}
        </Text>
      </Card>
    );
  }
  return (
    <Card padded={false}>
      <View style={styles.legend}>
        <Badge color={MARKER_COLORS.removed} icon="remove" label={oldLabel} />
        <Badge color={MARKER_COLORS.added} icon="add" label={newLabel} />
      </View>
      {rows.map((row, index) => (
        <Row key={index} row={row} />
      ))}
      {hasMoreRows && <Button variant="plain" label={t('diff.showMore')} onPress={showMoreRows} />}
    </Card>
  );
}

function Row({ row }: { row: DiffRow }) {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  if (row.kind === 'collapsed') {
    return (
      <Text variant="footnote" color="textSecondary" align="center" style={styles.collapsed}>
        {t('diff.collapsed', { count: row.lineCount })}
      </Text>
    );
  }
  // The indent goes with the marker, so that the wrapped part of a line keeps it.
  const indent = getWrapIndent(row.text);
  return (
    <View accessible style={[styles.row, styles[row.kind]]}>
      <Text variant="code" color="textSecondary" style={[styles.code, styles.lineNumber]}>
        {row.lineNumber}
      </Text>
      <Text variant="code" color={MARKER_COLORS[row.kind]} style={styles.code}>
        {DIFF_MARKERS[row.kind].padEnd(1 + indent, NO_BREAK_SPACE)}
      </Text>
      <CodeText code={row.text.slice(indent)} style={[styles.code, styles.text]} />
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: palette.border,
  },
  row: { flexDirection: 'row', gap: 6, paddingVertical: 1, paddingRight: spacing.sm },
  added: { backgroundColor: applyOpacity(palette.statusSuccess, 0.1) },
  removed: { backgroundColor: applyOpacity(palette.statusError, 0.1) },
  unchanged: {},
  collapsed: { paddingVertical: 6, backgroundColor: palette.navigationBackground },
  code: { fontSize: 12 },
  lineNumber: { minWidth: 26, textAlign: 'right' },
  text: { flex: 1 },
}));
