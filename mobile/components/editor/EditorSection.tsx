import { useScripts } from '@tinwire/editor';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCurrentDevice } from '../../lib/devices/currentDevice';
import { DeviceHeader } from '../devices/DeviceHeader';
import { Button, EmptyState, QueryState, Screen } from '../ui';
import { CodeSkeleton } from './CodeSkeleton';
import { ScriptEditor } from './ScriptEditor';

export function EditorSection() {
  const { t } = useTranslation('editor');
  const device = useCurrentDevice();
  const scripts = useScripts(device);
  const { openEntry } = scripts;

  if (openEntry) {
    return (
      <ScriptEditor
        key={`${device.id}/${openEntry.filename}`}
        scripts={scripts}
        entry={openEntry}
      />
    );
  }
  return (
    <Screen header={<DeviceHeader section="editor" />}>
      <QueryState query={scripts.query} skeleton={<CodeSkeleton />}>
        {() => (
          <EmptyState
            icon="code-slash"
            title={t('scripts.emptyTitle')}
            message={t('scripts.emptyDescription')}
          >
            <Button
              icon="add"
              label={t('newScript.title')}
              onPress={() => router.push(`/devices/${device.id}/new-script`)}
            />
          </EmptyState>
        )}
      </QueryState>
    </Screen>
  );
}
