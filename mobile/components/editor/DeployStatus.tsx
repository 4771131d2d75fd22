import type { EditorSession, StatusTone } from '@tinwire/editor';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../constants/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../constants/typography';
import { Button, Icon, Spinner, Text, type IconName } from '../ui';

const TONES: Record<StatusTone, { name: IconName; color: ColorName }> = {
  neutral: { name: 'ellipse-outline', color: 'textSecondary' },
  info: { name: 'time', color: 'chartBlue' },
  success: { name: 'checkmark-circle', color: 'statusSuccess' },
  warning: { name: 'warning', color: 'statusWarning' },
  error: { name: 'close-circle', color: 'statusError' },
};

interface DeployStatusProps {
  status: EditorSession['status'];
  /** Leaves out the description and the action. */
  isBrief: boolean;
}

export function DeployStatus({ status, isBrief }: DeployStatusProps) {
  const { kind, tone, title, description, action } = status;
  // The description of a failure needs the whole width.
  const isStacked = kind === 'failed';
  return (
    <View style={[styles.status, !isBrief && styles.detailed, isStacked && styles.stacked]}>
      <View role="status" aria-live="polite" style={[styles.message, !isStacked && styles.fill]}>
        {kind === 'sending' ? <Spinner color="chartBlue" /> : <Icon {...TONES[tone]} />}
        <View style={styles.fill}>
          <Text
            variant="captionEmphasized"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
          {!isBrief && (
            <Text
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {description}
            </Text>
          )}
        </View>
      </View>
      {action && !isBrief && (
        <Button compact variant="secondary" label={action.label} onPress={action.run} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
  },
  detailed: { paddingVertical: spacing.md, paddingRight: spacing.lg },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  message: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  fill: { flex: 1 },
  title: { lineHeight: 21 },
});
