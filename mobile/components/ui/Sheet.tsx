import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ANIMATION_DURATION_MS, createStyles, radius, spacing } from '../../constants/theme';
import { useBackButton } from '../../lib/useBackButton';
import { IconButton } from './IconButton';
import { registerOpenSheet } from './SheetHost';
import { Text } from './Text';

const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS };

export interface SheetProps {
  title: string;
  message?: string;
  /** Must unmount the sheet. */
  onClose: () => void;
  /** Called once the opening animation has ended. */
  onOpened?: () => void;
  children?: ReactNode;
}

/**
 * A bottom sheet that is open while it is mounted: `{isOpen && <Sheet ... />}`.
 * Its children render at the app's root, outside the route's own context.
 */
export function Sheet(props: SheetProps) {
  const { onClose, onOpened } = props;
  const { top } = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    return registerOpenSheet();
  }, []);

  useBackButton(onClose);

  function handleDismiss() {
    // The library also reports a dismissal after an unmount, when another sheet may be open.
    if (modalRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onChange={(index) => index === 0 && onOpened?.()}
      onDismiss={handleDismiss}
      stackBehavior="push"
      overDragResistanceFactor={0}
      topInset={top + spacing.lg}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <Content {...props} />
    </BottomSheetModal>
  );
}

function Content({ title, message, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const paddingBottom = Math.max(bottom, keyboardHeight) + spacing.lg;
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.content, { paddingBottom }]}
      >
        <View>
          <View style={styles.titleRow}>
            <Text role="heading" variant="title" style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon="close"
              color="textSecondary"
              label={t('actions.close')}
              onPress={onClose}
            />
          </View>
          {message !== undefined && <Text color="textSecondary">{message}</Text>}
        </View>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityLabel={t('actions.dismiss')}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function Handle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createStyles((palette) => ({
  background: {
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: palette.navigationBackground,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginVertical: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: palette.border,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  title: { flex: 1 },
}));
