import type { DeviceFile } from '@tinwire/protocol';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../constants/theme';
import { getFileKind, type FileKind } from '../../lib/files/fileContent';
import { formatFileSize } from '../../lib/files/formatFileSize';
import { useFormatters } from '../../lib/format/useFormatters';
import { Badge, IconButton, IconDisc, Text, Touchable, type IconName } from '../ui';

const KIND_ICONS: Record<FileKind, { icon: IconName; color: ColorName }> = {
  script: { icon: 'code-slash', color: 'accent' },
  picture: { icon: 'image-outline', color: 'chartPurple' },
  audio: { icon: 'musical-notes-outline', color: 'chartTeal' },
  text: { icon: 'document-text-outline', color: 'chartBlue' },
  other: { icon: 'document-outline', color: 'textSecondary' },
};

interface FileRowProps {
  file: DeviceFile;
  isActive: boolean;
  isOpening: boolean;
  disabled: boolean;
  onOpen: () => void;
  onShowMenu: () => void;
}

export function FileRow({ file, isActive, isOpening, disabled, onOpen, onShowMenu }: FileRowProps) {
  const { t } = useTranslation(['files', 'editor']);
  const { formatDateTime } = useFormatters();
  const { path, sizeBytes, modifiedAt } = file;
  return (
    <View style={styles.row}>
      <Touchable disabled={disabled} onPress={onOpen} style={styles.file}>
        <IconDisc {...KIND_ICONS[getFileKind(path)]} />
        <View style={styles.texts}>
          <View style={styles.title}>
            <Text variant="label" style={styles.name}>
              {path}
            </Text>
            {isActive && <Badge dot color="statusSuccess" label={t('editor:scripts.active')} />}
          </View>
          <Text variant="caption" color="textSecondary">
            {formatFileSize(sizeBytes)}
            {modifiedAt !== null && ` · ${formatDateTime(modifiedAt)}`}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        size={20}
        color="textSecondary"
        label={t('actions.menu', { path })}
        disabled={disabled}
        loading={isOpening}
        onPress={onShowMenu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  file: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { maxWidth: '100%' },
});
