import type { DeviceFile } from '@tinwire/protocol';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useCurrentDevice } from '../../lib/devices/currentDevice';
import { formatFileSize } from '../../lib/files/formatFileSize';
import { useFileActions } from '../../lib/files/useFileActions';
import {
  Card,
  EmptyState,
  FLOATING_BUTTON_CLEARANCE,
  ListGroup,
  ProgressBar,
  PullToRefresh,
  Text,
} from '../ui';
import { FileMenu } from './FileMenu';
import { FileRow } from './FileRow';

interface FileListProps {
  files: DeviceFile[];
  usedBytes: number;
  totalBytes: number;
  isConnected: boolean;
  onRefresh: () => Promise<unknown>;
}

export function FileList({ files, usedBytes, totalBytes, isConnected, onRefresh }: FileListProps) {
  const { t } = useTranslation('files');
  const device = useCurrentDevice();
  const actions = useFileActions(device.id);
  const [menuPath, setMenuPath] = useState<string | null>(null);
  const sortedFiles = [...files].sort((first, second) => first.path.localeCompare(second.path));

  return (
    <>
      <ScrollView
        tabIndex={0}
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        contentContainerStyle={styles.content}
      >
        <Card style={styles.storage}>
          <View style={styles.storageLabels}>
            <Text variant="label">{t('storage')}</Text>
            <Text variant="caption" color="textSecondary">
              {t('usage', { used: formatFileSize(usedBytes), total: formatFileSize(totalBytes) })}
            </Text>
          </View>
          <ProgressBar percent={Math.ceil((100 * usedBytes) / totalBytes)} label={t('storage')} />
        </Card>
        {files.length === 0 ? (
          <EmptyState
            icon="folder-open-outline"
            title={t('emptyTitle')}
            message={t('emptyDescription')}
          />
        ) : (
          <ListGroup>
            {sortedFiles.map((file) => (
              <FileRow
                key={file.path}
                file={file}
                isActive={file.path === device.scriptName}
                isOpening={file.path === actions.openingPath}
                disabled={!isConnected}
                onOpen={() => actions.openFile(file.path)}
                onShowMenu={() => setMenuPath(file.path)}
              />
            ))}
          </ListGroup>
        )}
      </ScrollView>
      {menuPath !== null && (
        <FileMenu
          path={menuPath}
          otherPaths={files.map(({ path }) => path).filter((path) => path !== menuPath)}
          isActive={menuPath === device.scriptName}
          actions={actions}
          onClose={() => setMenuPath(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  storage: { gap: spacing.sm + 2 },
  storageLabels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
