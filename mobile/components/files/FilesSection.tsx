import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFiles } from '../../lib/api/files';
import { useCurrentDevice } from '../../lib/devices/currentDevice';
import { showErrorToast } from '../../lib/errors';
import { useUpload } from '../../lib/files/useUpload';
import { useIsOnline } from '../../lib/stores/connection';
import { DeviceHeader } from '../devices/DeviceHeader';
import { Banner, EmptyState, FloatingActionButton, OfflineBanner, QueryState, Screen } from '../ui';
import { DeployFailureBanner } from './DeployFailureBanner';
import { FileList } from './FileList';
import { UploadCard } from './UploadCard';

export function FilesSection() {
  const { t } = useTranslation('files');
  const device = useCurrentDevice();
  const isOnline = useIsOnline();
  const isVisible = useIsFocused();
  const filesQuery = useFiles(device, isVisible);
  const { upload, isUploading, pickFile } = useUpload(device.id);
  const isDeviceOffline = device.status !== 'online';
  const isConnected = isOnline && !isDeviceOffline;
  const header = <DeviceHeader section="files" />;

  if (isDeviceOffline && !filesQuery.data) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="flash-off-outline"
          color="statusWarning"
          title={t('offlineTitle')}
          message={t('offlineDescription')}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      {filesQuery.data && <OfflineBanner />}
      {isOnline && isDeviceOffline && (
        <Banner
          tone="warning"
          icon="flash-off-outline"
          message={t('offlineBanner')}
          style={styles.notice}
        />
      )}
      {isVisible && <DeployFailureBanner deviceId={device.id} style={styles.notice} />}
      {upload && (
        <UploadCard
          upload={upload}
          existingPaths={filesQuery.data?.files.map(({ path }) => path) ?? []}
          style={styles.notice}
        />
      )}
      <QueryState query={filesQuery}>
        {(listing) => (
          <FileList {...listing} isConnected={isConnected} onRefresh={filesQuery.refetch} />
        )}
      </QueryState>
      {isConnected && filesQuery.data && !isUploading && (
        <FloatingActionButton
          icon="cloud-upload-outline"
          label={t('upload.action')}
          onPress={() => void pickFile().catch(showErrorToast)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
