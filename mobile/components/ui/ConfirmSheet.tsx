import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { describeError } from '../../lib/errors';
import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends SheetProps {
  confirmLabel: string;
  destructive?: boolean;
  /** May return a promise. The sheet closes on success, and stays open to show an error. */
  onConfirm: () => unknown;
}

export function ConfirmSheet({
  confirmLabel,
  destructive,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const confirmation = useMutation({ mutationFn: async () => await onConfirm() });
  return (
    <Sheet {...sheetProps}>
      {children}
      {confirmation.isError && <Banner tone="error" message={describeError(confirmation.error)} />}
      <View style={styles.buttons}>
        <Button
          variant={destructive ? 'destructive' : 'primary'}
          label={confirmLabel}
          loading={confirmation.isPending}
          onPress={() => confirmation.mutate(undefined, { onSuccess: () => sheetProps.onClose() })}
        />
        <Button variant="secondary" label={t('actions.cancel')} onPress={sheetProps.onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
});
