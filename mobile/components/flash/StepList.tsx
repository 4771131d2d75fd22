import type { Step } from '@tinwire/flasher';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, radius, spacing } from '../../constants/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../constants/typography';
import { Icon, ListGroup, ProgressBar, Spinner, Text } from '../ui';

const MARKER_SIZE = 24;

export function StepList({ steps }: { steps: Step[] }) {
  return (
    <ListGroup>
      {steps.map((step) => (
        <StepRow key={step.number} step={step} />
      ))}
    </ListGroup>
  );
}

function StepRow({ step }: { step: Step }) {
  const styles = useStyles();
  const { status, title, detail, progress, isBusy } = step;
  return (
    <View style={styles.row}>
      <StepMarker step={step} />
      <View style={styles.texts}>
        {status === 'pending' ? (
          <Text color="textSecondary">{title}</Text>
        ) : (
          <Text variant="label">{title}</Text>
        )}
        {detail !== undefined && (
          <Text
            variant="caption"
            color={status === 'failed' ? 'statusError' : 'textSecondary'}
            style={styles.detail}
          >
            {detail}
          </Text>
        )}
        {progress !== undefined && (
          <View style={styles.progress}>
            <ProgressBar percent={progress} label={title} />
          </View>
        )}
      </View>
      {isBusy && <Spinner />}
    </View>
  );
}

function StepMarker({ step: { number, status } }: { step: Step }) {
  const { t } = useTranslation('flash');
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t(`status.${status}`)}
      style={[styles.marker, styles[status]]}
    >
      {status === 'done' || status === 'failed' ? (
        <Icon name={status === 'done' ? 'checkmark' : 'close'} size={16} color="onAccent" />
      ) : (
        <Text
          variant="captionEmphasized"
          color={status === 'active' ? 'onAccent' : 'textSecondary'}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {number}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2, paddingTop: 2 },
  detail: { fontVariant: ['tabular-nums'] },
  progress: { paddingVertical: spacing.xs },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  pending: { backgroundColor: palette.surfaceSecondary },
  active: { backgroundColor: palette.accent },
  done: { backgroundColor: palette.statusSuccess },
  failed: { backgroundColor: palette.statusError },
}));
