import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { radius, spacing, usePalette, type ColorName } from '../../constants/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../constants/typography';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwipeableCardProps {
  onPress: () => void;
  /** A swipe to the left reveals them. Screen readers list them as the card's actions. */
  actions: { label: string; icon: IconName; color: ColorName; onPress: () => void }[];
  children: ReactNode;
}

export function SwipeableCard({ onPress, actions, children }: SwipeableCardProps) {
  const palette = usePalette();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const closeActions = () => swipeableRef.current?.close();

  const renderActions = () => (
    <View aria-hidden={!isSwiped} style={styles.actions}>
      {actions.map((action) => (
        <Touchable
          key={action.label}
          disabled={!isSwiped}
          onPress={() => {
            closeActions();
            action.onPress();
          }}
          style={[styles.action, { backgroundColor: palette[action.color] }]}
        >
          <Icon name={action.icon} color="onAccent" />
          <Text
            variant="captionEmphasized"
            color="onAccent"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {action.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootFriction={8}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      containerStyle={styles.container}
    >
      <Card padded={false}>
        <Touchable
          // A tap on a swiped card only closes it.
          onPress={isSwiped ? undefined : () => onPress()}
          accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
          }
          style={styles.content}
        >
          {children}
        </Touchable>
      </Card>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  content: { gap: spacing.md, padding: spacing.lg },
  actions: { flexDirection: 'row', gap: spacing.sm, paddingLeft: spacing.sm },
  action: {
    minWidth: 80,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.lg,
  },
});
