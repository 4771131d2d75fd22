import { hasEqualContent, type ScriptEntry } from '@tinwire/editor';
import { SCRIPT_VERSION_COUNT, type ScriptVersion } from '@tinwire/protocol';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing, type ColorName } from '../../constants/theme';
import { useVersions } from '../../lib/editor/useVersions';
import { useFormatters } from '../../lib/format/useFormatters';
import { EmptyState, ListGroup, ListRow, QueryState, type IconName } from '../ui';

const STATE_ICONS: Record<ScriptVersion['state'], { icon: IconName; iconColor: ColorName }> = {
  sending: { icon: 'time-outline', iconColor: 'chartBlue' },
  running: { icon: 'checkmark', iconColor: 'statusSuccess' },
  failed: { icon: 'close', iconColor: 'statusError' },
  cancelled: { icon: 'remove', iconColor: 'textSecondary' },
};

export function VersionList({ entry }: { entry: ScriptEntry }) {
  const { t } = useTranslation('editor');
  const { formatDay, formatTimeWithSeconds } = useFormatters();

  function describeVersion(version: ScriptVersion): string {
    const state = t(`versions.states.${version.state}`);
    return hasEqualContent(version, entry) ? `${state} · ${t('versions.currentLabel')}` : state;
  }

  return (
    <QueryState query={useVersions(entry)}>
      {(versions) =>
        versions.length === 0 ? (
          <EmptyState
            icon="time-outline"
            title={t('versions.emptyTitle')}
            message={t('versions.emptyDescription')}
          />
        ) : (
          <ScrollView contentContainerStyle={styles.content}>
            <ListGroup footer={t('versions.description', { versionCount: SCRIPT_VERSION_COUNT })}>
              {versions.map((version) => (
                <ListRow
                  key={version.id}
                  chevron
                  {...STATE_ICONS[version.state]}
                  title={`${formatDay(version.sentAt)} ${formatTimeWithSeconds(version.sentAt)}`}
                  subtitle={describeVersion(version)}
                  onPress={() => router.push(`/devices/${entry.deviceId}/versions/${version.id}`)}
                />
              ))}
            </ListGroup>
          </ScrollView>
        )
      }
    </QueryState>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: spacing.sm },
});
