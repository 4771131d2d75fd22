import { hardwareChipOutline } from 'ionicons/icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevices } from '../shared/devices';
import { Button } from '../shared/ui/Button';
import { EmptyState } from '../shared/ui/EmptyState';
import { QueryState } from '../shared/ui/QueryState';
import { Skeleton } from '../shared/ui/Skeleton';
import { DeviceList } from './DeviceList';
import { DeviceScripts } from './DeviceScripts';
import styles from './EditorPage.module.css';
import { ReferencePane } from './reference/ReferencePane';
import { TerminalPane } from './terminal/TerminalPane';
import { useBrowserWorkspace } from './useBrowserWorkspace';

export function EditorPage() {
  const { t } = useTranslation();
  const isWorkspaceOpen = useBrowserWorkspace();
  const devicesQuery = useDevices();
  const [deviceId, setDeviceId] = useState(new URLSearchParams(location.search).get('device'));

  function selectDevice(id: string) {
    setDeviceId(id);
    history.replaceState(null, '', `?device=${id}`);
  }

  if (!isWorkspaceOpen) return <Skeleton />;
  return (
    <QueryState query={devicesQuery}>
      {(devices) => {
        const device = devices.find(({ id }) => id === deviceId) ?? devices[0];
        if (!device) {
          return (
            <EmptyState
              icon={hardwareChipOutline}
              title={t('boards.emptyTitle')}
              description={t('boards.emptyDescription')}
            >
              <Button
                variant="primary"
                label={t('pages.flash.name')}
                onClick={() => location.assign('/flash')}
              />
            </EmptyState>
          );
        }
        return (
          <div className={styles.page}>
            <DeviceList devices={devices} selectedId={device.id} onSelect={selectDevice} />
            <DeviceScripts key={device.id} device={device} />
            <aside className={styles.panes}>
              <ReferencePane />
              <TerminalPane key={device.id} device={device} />
            </aside>
          </div>
        );
      }}
    </QueryState>
  );
}
