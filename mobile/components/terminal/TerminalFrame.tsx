import { terminalColors } from '@tinwire/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { applyOpacity, createStyles, radius, spacing } from '../../constants/theme';
import { Skeleton } from '../ui';

const SKELETON_LINE_WIDTHS = ['82%', '64%', '70%', '48%', '76%'] as const;

export function TerminalFrame({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={styles.frame}>{children}</View>;
}

export function TerminalSkeleton() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <TerminalFrame>
      <View accessible role="progressbar" aria-label={t('states.loading')} style={styles.skeleton}>
        {SKELETON_LINE_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} height={10} style={styles.skeletonLine} />
        ))}
      </View>
    </TerminalFrame>
  );
}

const useStyles = createStyles((palette) => ({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.lg,
    backgroundColor: terminalColors.background,
  },
  skeleton: { gap: spacing.md, padding: spacing.lg },
  skeletonLine: { backgroundColor: applyOpacity(terminalColors.output) },
}));
