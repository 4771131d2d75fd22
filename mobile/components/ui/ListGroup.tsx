import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, spacing } from '../../constants/theme';
import { Card } from './Card';
import { Text } from './Text';

interface ListGroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A card that draws a divider between its children. */
export function ListGroup({ title, footer, children }: ListGroupProps) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text
          role="heading"
          variant="captionEmphasized"
          color="textSecondary"
          style={styles.caption}
        >
          {title}
        </Text>
      )}
      <Card padded={false}>
        <View style={styles.rows}>
          {Children.map(children, (child) =>
            child ? <View style={styles.row}>{child}</View> : null,
          )}
        </View>
      </Card>
      {footer !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.caption}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  group: { gap: spacing.sm },
  caption: { paddingHorizontal: spacing.xs },
  // The card clips the first row's divider.
  rows: { marginTop: -1 },
  row: { borderTopWidth: 1, borderTopColor: palette.border },
}));
