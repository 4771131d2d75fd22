import { useQuery } from '@tanstack/react-query';
import {
  createVersionsQuery,
  editScript,
  hasEqualContent,
  useWorkspace,
  type ScriptEntry,
} from '@tinwire/editor';
import { SCRIPT_VERSION_COUNT } from '@tinwire/protocol';
import { timeOutline } from 'ionicons/icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../shared/i18n';
import { Button } from '../../shared/ui/Button';
import { Dialog } from '../../shared/ui/Dialog';
import { EmptyState } from '../../shared/ui/EmptyState';
import { QueryState } from '../../shared/ui/QueryState';
import { DiffView } from './DiffView';
import { Picker } from './Picker';

export function VersionsDialog({ entry, onClose }: { entry: ScriptEntry; onClose: () => void }) {
  const { t } = useTranslation('editor');
  const dateFormat = new Intl.DateTimeFormat(useLocale(), {
    dateStyle: 'medium',
    timeStyle: 'medium',
  });
  const workspace = useWorkspace();
  const versionsQuery = useQuery(createVersionsQuery(workspace.api, entry));
  const [selectedId, setSelectedId] = useState<string>();
  const version =
    versionsQuery.data?.find(({ id }) => id === selectedId) ?? versionsQuery.data?.[0];

  function restoreContent(content: string) {
    editScript(workspace, entry, content);
    onClose();
  }

  return (
    <Dialog
      isWide
      title={t('versions.title')}
      description={t('versions.description', { versionCount: SCRIPT_VERSION_COUNT })}
      onClose={onClose}
      actions={
        version && (
          <Button
            variant="primary"
            label={t('versions.restore')}
            title={t('versions.restoreHint')}
            disabled={hasEqualContent(version, entry)}
            onClick={() => restoreContent(version.content)}
          />
        )
      }
    >
      <QueryState query={versionsQuery}>
        {(versions) =>
          version ? (
            <Picker
              label={t('versions.title')}
              options={versions.map(({ id, sentAt, state }) => ({
                id,
                title: dateFormat.format(sentAt),
                description: t(`versions.states.${state}`),
              }))}
              selectedId={version.id}
              onSelect={setSelectedId}
            >
              <DiffView
                key={version.id}
                oldText={entry.content}
                oldLabel={t('versions.currentLabel')}
                newText={version.content}
                newLabel={t('versions.versionLabel')}
              />
            </Picker>
          ) : (
            <EmptyState
              icon={timeOutline}
              title={t('versions.emptyTitle')}
              description={t('versions.emptyDescription')}
            />
          )
        }
      </QueryState>
    </Dialog>
  );
}
