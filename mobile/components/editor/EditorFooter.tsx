import type { EditorSession, HintDescription } from '@tinwire/editor';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { applyOpacity, createStyles, spacing } from '../../constants/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../constants/typography';
import { IconButton, Text } from '../ui';
import { DeployStatus } from './DeployStatus';

const SINGLE_LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE };

/** The argument hint while there is one and the deploy status otherwise, with Undo and Redo. */
export function EditorFooter({ session, isTyping }: { session: EditorSession; isTyping: boolean }) {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const { hint, status, runCommand } = session;
  const { canUndo, canRedo } = session.viewState;
  const showsHistoryButtons = isTyping || (!status.action && (canUndo || canRedo));

  return (
    <View style={styles.footer}>
      {isTyping && hint ? (
        <HintBar hint={hint} />
      ) : (
        <DeployStatus status={status} isBrief={isTyping} />
      )}
      {showsHistoryButtons && (
        <>
          <IconButton
            icon="arrow-undo-outline"
            size={20}
            color="textPrimary"
            label={t('actions.undo')}
            disabled={!canUndo}
            onPress={() => runCommand({ type: 'undo' })}
          />
          <IconButton
            icon="arrow-redo-outline"
            size={20}
            color="textPrimary"
            label={t('actions.redo')}
            disabled={!canRedo}
            onPress={() => runCommand({ type: 'redo' })}
          />
        </>
      )}
    </View>
  );
}

function HintBar({ hint }: { hint: HintDescription }) {
  const styles = useStyles();
  return (
    <View accessible role="note" style={styles.hint}>
      <Text variant="code" color="chartBlue" style={styles.signature} {...SINGLE_LINE_PROPS}>
        {hint.before}
        <Text variant="code" style={[styles.signature, styles.activeParameter]}>
          {hint.active}
        </Text>
        {hint.after}
      </Text>
      {hint.description !== undefined && (
        <Text variant="caption" color="textSecondary" {...SINGLE_LINE_PROPS} numberOfLines={2}>
          {hint.description}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  footer: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  hint: { flex: 1, paddingLeft: spacing.lg, paddingVertical: spacing.xs },
  signature: { fontSize: 12, lineHeight: 18 },
  activeParameter: {
    textDecorationLine: 'underline',
    backgroundColor: applyOpacity(palette.accent),
  },
}));
