import {
  deleteScript,
  discardDraft,
  useWorkspace,
  type ScriptEntry,
  type Scripts,
} from '@tinwire/editor';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentDevice } from '../../lib/devices/currentDevice';
import { ActionSheet, Badge, ConfirmSheet, IconButton, ListGroup, ListRow } from '../ui';

interface ScriptMenuProps {
  scripts: Scripts;
  entry: ScriptEntry;
  onOpen: () => void;
}

/** The header button that lists the board's scripts and the actions on the open one. */
export function ScriptMenu({ scripts, entry, onOpen }: ScriptMenuProps) {
  const { t } = useTranslation('editor');
  const device = useCurrentDevice();
  const workspace = useWorkspace();
  const [sheet, setSheet] = useState<'menu' | 'discard' | 'delete' | null>(null);
  const { filename } = entry;
  const isActive = filename === device.scriptName;
  const closeSheet = () => setSheet(null);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('scripts.menu')}
        onPress={() => {
          onOpen();
          setSheet('menu');
        }}
      />
      {sheet === 'menu' && (
        <ActionSheet
          title={t('scripts.title')}
          onClose={closeSheet}
          actions={[
            {
              icon: 'time-outline',
              title: t('versions.title'),
              chevron: true,
              onPress: () => router.push(`/devices/${device.id}/versions`),
            },
            {
              icon: 'refresh-outline',
              title: t('discard.action'),
              disabled: !entry.hasDraft || !entry.savedScript,
              onPress: () => setSheet('discard'),
            },
            {
              icon: 'trash-outline',
              title: t('delete.action'),
              subtitle: isActive ? t('delete.active') : undefined,
              destructive: true,
              disabled: isActive,
              onPress: () => setSheet('delete'),
            },
          ]}
        >
          <ListGroup>
            {scripts.entries.map((other) => (
              <ListRow
                key={other.filename}
                icon="code-slash"
                title={other.filename}
                subtitle={other.hasDraft ? t('scripts.hasDraft') : undefined}
                trailing={
                  other.filename === device.scriptName && (
                    <View>
                      <Badge dot color="statusSuccess" label={t('scripts.active')} />
                    </View>
                  )
                }
                selected={other.filename === filename}
                onPress={() => {
                  closeSheet();
                  scripts.openScript(other.filename);
                }}
              />
            ))}
            <ListRow
              chevron
              icon="add"
              title={t('newScript.title')}
              onPress={() => {
                closeSheet();
                router.push(`/devices/${device.id}/new-script`);
              }}
            />
          </ListGroup>
        </ActionSheet>
      )}
      {(sheet === 'discard' || sheet === 'delete') && (
        <ConfirmSheet
          destructive
          title={t(`${sheet}.title`, { filename })}
          message={t(`${sheet}.description`, { filename })}
          confirmLabel={t(`${sheet}.action`)}
          onConfirm={() => (sheet === 'delete' ? deleteScript : discardDraft)(workspace, entry)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
