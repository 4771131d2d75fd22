import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { Card } from './Card';
import { Quantity } from './Quantity';
import { Text } from './Text';

interface StatisticsCardProps {
  statistics: { label: string; value: string; unit?: string | null }[];
}

export function StatisticsCard({ statistics }: StatisticsCardProps) {
  return (
    <Card style={styles.card}>
      {statistics.map(({ label, value, unit }) => (
        <View key={label} accessible style={styles.statistic}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Quantity value={value} unit={unit} size="medium" />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, padding: spacing.md },
  statistic: { flexGrow: 1, alignItems: 'center', gap: 2 },
});
