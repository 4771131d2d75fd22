import { formatDayHeading, formatTerminalLine, type Terminal } from '@tinwire/editor';
import type { TerminalLine } from '@tinwire/protocol';
import { terminalColors } from '@tinwire/theme';
import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { useLocale } from '../../lib/i18n/locale';
import { Button, Text } from '../ui';

export function TerminalOutput({ output }: { output: Terminal['output'] }) {
  const { t } = useTranslation('terminal');
  const scrollViewRef = useRef<ScrollView>(null);
  const { lines, isFollowing } = output;

  function followOutput() {
    if (isFollowing) scrollViewRef.current?.scrollToEnd({ animated: false });
  }
  useEffect(followOutput, [isFollowing]);

  if (lines.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.empty}>
        <Text role="heading" variant="headline" align="center" style={styles.emptyTitle}>
          {t('emptyTitle')}
        </Text>
        <Text variant="caption" align="center" style={styles.muted}>
          {t('emptyDescription')}
        </Text>
      </ScrollView>
    );
  }
  return (
    <View style={styles.fill}>
      <ScrollView
        ref={scrollViewRef}
        role="log"
        aria-label={t('output')}
        tabIndex={0}
        indicatorStyle="white"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) =>
          output.handleScroll(contentOffset.y, contentSize.height - layoutMeasurement.height)
        }
        onContentSizeChange={followOutput}
        onLayout={followOutput}
        contentContainerStyle={styles.lines}
      >
        {lines.map((line, index) => (
          <OutputLine key={line.id} line={line} previousTs={lines[index - 1]?.ts} />
        ))}
      </ScrollView>
      {!isFollowing && (
        <Button
          compact
          icon="arrow-down"
          label={t('scrollToEnd')}
          onPress={output.resumeFollowing}
          style={styles.resumeButton}
        />
      )}
    </View>
  );
}

interface OutputLineProps {
  line: TerminalLine;
  previousTs: number | undefined;
}

const OutputLine = memo(function OutputLine({ line, previousTs }: OutputLineProps) {
  const { t } = useTranslation('terminal');
  const locale = useLocale();
  const { time, text, color } = formatTerminalLine(line, t, locale);
  const dayHeading = formatDayHeading(line.ts, previousTs, locale);
  return (
    <>
      {dayHeading !== null && (
        <Text variant="footnote" align="center" style={[styles.muted, styles.dayHeading]}>
          {dayHeading}
        </Text>
      )}
      <View style={styles.line}>
        <Text variant="code" style={[styles.code, styles.muted]}>
          {time}
        </Text>
        <Text selectable variant="code" style={[styles.code, styles.fill, { color }]}>
          {text}
        </Text>
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  lines: { padding: spacing.md + 2 },
  line: { flexDirection: 'row', gap: spacing.sm + 2 },
  code: { fontSize: 12, lineHeight: 21 },
  dayHeading: { paddingVertical: spacing.xs },
  muted: { color: terminalColors.timestamp },
  empty: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.xl },
  emptyTitle: { color: terminalColors.output },
  resumeButton: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.full,
  },
});
