import { editScript, hasEqualContent, useWorkspace, type ScriptEntry } from '@tinwire/editor';
import type { ScriptVersion } from '@tinwire/protocol';
import { Redirect, router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useVersions } from '../../lib/editor/useVersions';
import { useFormatters } from '../../lib/format/useFormatters';
import { Button, QueryState, Text } from '../ui';
import { ComparisonLayout } from './ComparisonLayout';
import { DiffView } from './DiffView';

export function VersionComparison({ entry, versionId }: { entry: ScriptEntry; versionId: string }) {
  return (
    <QueryState query={useVersions(entry)}>
      {(versions) => {
        const version = versions.find(({ id }) => id === versionId);
        if (!version) return <Redirect href={`/devices/${entry.deviceId}/versions`} />;
        return <Comparison entry={entry} version={version} />;
      }}
    </QueryState>
  );
}

function Comparison({ entry, version }: { entry: ScriptEntry; version: ScriptVersion }) {
  const { t } = useTranslation('editor');
  const { formatDateTime } = useFormatters();
  const workspace = useWorkspace();

  function restoreVersion() {
    editScript(workspace, entry, version.content);
    router.dismissTo(`/devices/${entry.deviceId}/editor`);
  }

  return (
    <ComparisonLayout
      buttons={
        <>
          <Button
            label={t('versions.restore')}
            disabled={hasEqualContent(version, entry)}
            onPress={restoreVersion}
          />
          <Text variant="caption" color="textSecondary" align="center">
            {t('versions.restoreHint')}
          </Text>
        </>
      }
    >
      <Text role="heading" variant="title">
        {formatDateTime(version.sentAt)}
      </Text>
      <DiffView
        oldText={entry.content}
        oldLabel={t('versions.currentLabel')}
        newText={version.content}
        newLabel={t('versions.versionLabel')}
      />
    </ComparisonLayout>
  );
}
