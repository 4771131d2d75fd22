import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useClock } from '../../lib/clock';
import { useFormatters } from '../../lib/format/useFormatters';
import { playHaptic } from '../../lib/haptics';
import { useAnnouncement } from '../../lib/useAnnouncement';
import { IconDisc, Spinner, Text } from '../ui';
import type { TileState } from './useTileState';

const ICON_SIZE = 30;

interface TileHeaderProps {
  state: TileState;
  /** Puts the age under the title instead of beside it. */
  isNarrow: boolean;
}

export function TileHeader({ state, isNarrow }: TileHeaderProps) {
  const { t } = useTranslation('dashboard');
  const { label, icon, color, command } = state;
  const failure = command && command.status !== 'pending' ? command.status : null;

  return (
    <View style={styles.header}>
      <View style={styles.icon}>
        {command?.status === 'pending' ? (
          <Spinner color={color} label={t('tile.pending')} />
        ) : (
          <IconDisc
            icon={failure ? 'alert' : icon}
            color={failure ? 'statusError' : color}
            size={ICON_SIZE}
          />
        )}
      </View>
      <View style={[styles.titles, !isNarrow && styles.titlesInRow]}>
        <Text
          aria-hidden
          variant="label"
          color={state.isMuted ? 'textSecondary' : 'textPrimary'}
          style={styles.title}
        >
          {label}
        </Text>
        {failure ? <FailureMessage message={t(`tile.${failure}`)} /> : <Age state={state} />}
      </View>
    </View>
  );
}

function FailureMessage({ message }: { message: string }) {
  useAnnouncement(message);
  useEffect(() => playHaptic('error'), [message]);

  return (
    <Text role="alert" variant="footnote" color="statusError" style={styles.failure}>
      {message}
    </Text>
  );
}

/** A component of its own, so that the clock re-renders only this text. */
function Age({ state: { variable, reading, isStale } }: { state: TileState }) {
  const { t } = useTranslation('dashboard');
  const { formatAge, formatDuration } = useFormatters();
  const text = useClock((now) => {
    if (!variable.declared) return t('tile.undeclared');
    if (!reading) return t('tile.noValue');
    const ageMs = now - reading.ts;
    return isStale ? t('tile.stale', { duration: formatDuration(ageMs) }) : formatAge(ageMs);
  });

  return (
    <Text variant="footnote" color="textSecondary" style={styles.age}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.md,
    pointerEvents: 'none',
  },
  icon: { width: ICON_SIZE, height: ICON_SIZE, justifyContent: 'center' },
  titles: { flex: 1 },
  titlesInRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
  age: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  failure: { fontWeight: '600' },
});
