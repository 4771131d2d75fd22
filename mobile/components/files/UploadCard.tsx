import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { spacing } from '../../constants/theme';
import type { Upload } from '../../lib/files/useUpload';
import { Button, Card, IconButton, IconDisc, ProgressBar, Text } from '../ui';
import { RenameSheet } from './RenameSheet';

interface UploadCardProps {
  upload: Upload;
  existingPaths: string[];
  style: ViewStyle;
}

export function UploadCard({ upload, existingPaths, style }: UploadCardProps) {
  const { t } = useTranslation(['files', 'common']);
  const [isRenaming, setIsRenaming] = useState(false);
  const { path, percent, failure } = upload;
  const title = t(failure ? 'upload.failed' : 'upload.progress', { path });
  const buttonProps = { compact: true, variant: 'secondary', style: styles.button } as const;

  return (
    <Card style={[styles.card, style]}>
      <View style={styles.header}>
        {failure ? (
          <IconDisc icon="alert-circle-outline" color="statusError" />
        ) : (
          <IconDisc icon="cloud-upload-outline" />
        )}
        <View role={failure ? 'alert' : undefined} style={styles.texts}>
          <Text variant="label">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {failure?.message ?? t('upload.percent', { fraction: percent / 100 })}
          </Text>
        </View>
        <IconButton
          icon="close"
          size={20}
          color="textSecondary"
          label={t(failure ? 'common:actions.dismiss' : 'common:actions.cancel')}
          onPress={upload.cancel}
        />
      </View>
      {!failure && <ProgressBar percent={percent} label={title} />}
      {failure?.canRetry && (
        <Button {...buttonProps} label={t('common:actions.retry')} onPress={upload.retry} />
      )}
      {failure?.canRename && (
        <View style={styles.buttons}>
          <Button
            {...buttonProps}
            label={t('common:actions.rename')}
            onPress={() => setIsRenaming(true)}
          />
          {failure.canReplace && (
            <Button
              {...buttonProps}
              label={t('upload.replace')}
              onPress={() => upload.retry({ overwrite: true })}
            />
          )}
        </View>
      )}
      {isRenaming && (
        <RenameSheet
          path={path}
          takenPaths={existingPaths}
          onRename={(newPath) => upload.retry({ path: newPath, overwrite: false })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginRight: -spacing.md },
  texts: { flex: 1, gap: 2 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
