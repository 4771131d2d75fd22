import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { CodeSkeleton } from '../../../components/editor/CodeSkeleton';
import { FileViewer } from '../../../components/files/FileViewer';
import { IconButton, QueryState, Screen, StackHeader } from '../../../components/ui';
import { useFileContent } from '../../../lib/api/files';
import { useCurrentDevice } from '../../../lib/devices/currentDevice';
import { showErrorToast } from '../../../lib/errors';
import { getMimeType } from '../../../lib/files/fileContent';
import { formatFileSize } from '../../../lib/files/formatFileSize';
import { useServices } from '../../../lib/services/services';

export default function FileScreen() {
  const { t } = useTranslation('files');
  const { filename } = useLocalSearchParams<{ filename: string }>();
  const device = useCurrentDevice();
  const contentQuery = useFileContent(device.id, filename);
  const sharing = useMutation({
    mutationFn: useServices().shareFile,
    onError: showErrorToast,
  });
  const content = contentQuery.data;

  return (
    <Screen
      header={
        <StackHeader
          title={filename}
          subtitle={content ? `${device.name} · ${formatFileSize(content.length)}` : device.name}
          actions={
            content && (
              <IconButton
                icon="share-outline"
                label={t('actions.share')}
                onPress={() =>
                  sharing.mutate({ filename, mimeType: getMimeType(filename), content })
                }
              />
            )
          }
        />
      }
    >
      <QueryState query={contentQuery} skeleton={<CodeSkeleton />}>
        {(bytes) => <FileViewer path={filename} content={bytes} />}
      </QueryState>
    </Screen>
  );
}
