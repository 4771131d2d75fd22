import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { createJpegUri, decodeText, getFileKind, splitRows } from '../../lib/files/fileContent';
import { Card, EmptyState, Text } from '../ui';

interface FileViewerProps {
  path: string;
  content: Uint8Array;
}

export function FileViewer({ path, content }: FileViewerProps) {
  const { t } = useTranslation('files');
  if (content.length === 0) {
    return (
      <EmptyState
        icon="document-outline"
        title={t('viewer.emptyTitle')}
        message={t('viewer.emptyDescription')}
      />
    );
  }
  if (getFileKind(path) === 'picture') return <Picture path={path} content={content} />;
  return <TextLines content={content} />;
}

function Picture({ path, content }: FileViewerProps) {
  const { t } = useTranslation('files');
  const uri = useMemo(() => createJpegUri(content), [content]);
  const [invalidUri, setInvalidUri] = useState<string>();
  if (uri === invalidUri) return <UnreadableFile reason={t('viewer.notPicture')} />;
  return (
    <Image
      accessible
      aria-label={path}
      source={{ uri }}
      resizeMode="contain"
      onError={() => setInvalidUri(uri)}
      style={styles.picture}
    />
  );
}

function TextLines({ content }: { content: Uint8Array }) {
  const { t } = useTranslation('files');
  const lines = useMemo(() => {
    const text = decodeText(content);
    return text === null ? null : splitRows(text);
  }, [content]);
  if (!lines) return <UnreadableFile reason={t('viewer.notText')} />;
  return (
    <Card padded={false} style={styles.page}>
      <FlashList
        tabIndex={0}
        data={lines}
        contentContainerStyle={styles.lines}
        renderItem={({ item: line }) => (
          <Text selectable variant="code">
            {line || ' '}
          </Text>
        )}
      />
    </Card>
  );
}

function UnreadableFile({ reason }: { reason: string }) {
  const { t } = useTranslation('files');
  return (
    <EmptyState
      icon="eye-off-outline"
      color="textSecondary"
      title={t('viewer.failedTitle')}
      message={reason}
    />
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1 },
  page: { flex: 1, marginHorizontal: spacing.lg, marginBottom: spacing.lg },
  lines: { padding: spacing.md },
});
