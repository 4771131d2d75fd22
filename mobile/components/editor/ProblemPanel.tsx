import { findMainProblem, type EditorSession, type Problem } from '@tinwire/editor';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { applyOpacity, createStyles, MIN_TOUCH_TARGET, spacing } from '../../constants/theme';
import { Button, Icon, IconButton, Text, Touchable } from '../ui';

const ICON_SIZE = 20;
const SEVERITY_ICONS = {
  error: { name: 'alert-circle', color: 'statusError' },
  warning: { name: 'warning', color: 'statusWarning' },
} as const;

interface ProblemPanelProps {
  session: EditorSession;
  startsExpanded: boolean;
}

/** Every problem with its quick fix, or only the main one while it is collapsed. */
export function ProblemPanel({ session, startsExpanded }: ProblemPanelProps) {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(startsExpanded);
  const { problems, goToLine } = session;
  const mainProblem = findMainProblem(problems, session.viewState.cursorLine);
  if (!mainProblem) return null;

  const panelStyle = [styles.panel, session.canSend ? styles.warningTint : styles.errorTint];
  const countLabel = t('problems.count', { count: problems.length });
  const toggleProps = {
    'aria-label': countLabel,
    'aria-expanded': isExpanded,
    onPress: () => setIsExpanded(!isExpanded),
  };

  if (!isExpanded) {
    return (
      <View style={[panelStyle, styles.collapsed]}>
        <View style={styles.fill}>
          <ProblemRow problem={mainProblem} numberOfLines={2} onGoToLine={goToLine} />
        </View>
        {mainProblem.fixLabel !== null && (
          <IconButton
            icon="color-wand-outline"
            size={20}
            label={mainProblem.fixLabel}
            onPress={() => session.fixProblem(mainProblem)}
          />
        )}
        <Touchable {...toggleProps} style={styles.expandButton}>
          {problems.length > 1 && <Text variant="captionEmphasized">{problems.length}</Text>}
          <Icon name="chevron-up" size={18} color="textSecondary" />
        </Touchable>
      </View>
    );
  }
  return (
    <View style={panelStyle}>
      <Touchable {...toggleProps} style={styles.header}>
        <Text variant="captionEmphasized" style={styles.fill}>
          {countLabel}
        </Text>
        <Icon name="chevron-down" size={18} color="textSecondary" />
      </Touchable>
      <ScrollView keyboardShouldPersistTaps="always">
        {problems.map((problem, index) => (
          <View key={index} style={styles.item}>
            <ProblemRow problem={problem} onGoToLine={goToLine} />
            {problem.fixLabel !== null && (
              <Button
                compact
                variant="plain"
                icon="color-wand-outline"
                label={problem.fixLabel}
                onPress={() => session.fixProblem(problem)}
                style={styles.fix}
              />
            )}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

interface ProblemRowProps {
  problem: Problem;
  numberOfLines?: number;
  onGoToLine: EditorSession['goToLine'];
}

function ProblemRow({ problem, numberOfLines, onGoToLine }: ProblemRowProps) {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const { line, column, severity, message } = problem;
  const lineLabel = t('problems.line', { line });
  return (
    <Touchable
      aria-label={`${t(`problems.${severity}`)}, ${lineLabel} ${message}`}
      onPress={() => onGoToLine(line, column)}
      style={styles.row}
    >
      <Icon size={ICON_SIZE} {...SEVERITY_ICONS[severity]} />
      <Text variant="caption" numberOfLines={numberOfLines} style={styles.fill}>
        <Text variant="captionEmphasized">{lineLabel}</Text> {message}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  panel: { maxHeight: '38%', borderTopWidth: 1, borderTopColor: palette.border },
  errorTint: { backgroundColor: applyOpacity(palette.statusError, 0.06) },
  warningTint: { backgroundColor: applyOpacity(palette.statusWarning, 0.06) },
  collapsed: { flexDirection: 'row' },
  fill: { flex: 1 },
  expandButton: {
    minWidth: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md + 1,
  },
  header: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.md + 1,
  },
  item: {
    paddingRight: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: applyOpacity(palette.textPrimary, 0.07),
  },
  row: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingVertical: 6,
  },
  fix: { alignSelf: 'flex-start', marginTop: -spacing.sm, marginLeft: ICON_SIZE + spacing.md },
}));
