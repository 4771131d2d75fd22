import type { Variable } from '@tinwire/protocol';
import { formatVariableLabel } from '@tinwire/reference';
import { StyleSheet, View } from 'react-native';
import { useIsStale } from '../../lib/dashboard/staleness';
import { useValueFormatter } from '../../lib/format/useValueFormatter';
import { useReading } from '../../lib/stores/readings';
import { Quantity, Text } from '../ui';

interface PreviewValueProps {
  variable: Variable;
  isDeviceOnline: boolean;
}

export function PreviewValue({ variable, isDeviceOnline }: PreviewValueProps) {
  const reading = useReading(variable);
  const isStale = useIsStale(variable, reading);
  const formatValue = useValueFormatter(variable);
  return (
    <View style={styles.preview}>
      <Text variant="footnote" color="textSecondary" numberOfLines={1}>
        {formatVariableLabel(variable.key)}
      </Text>
      <Quantity
        value={formatValue(reading?.value)}
        unit={variable.unit}
        size="medium"
        muted={isStale || !isDeviceOnline}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { maxWidth: '100%', gap: 2 },
});
