import { DashboardBanner } from '../../../../components/dashboard/DashboardBanner';
import { DashboardSkeleton } from '../../../../components/dashboard/DashboardSkeleton';
import { EmptyDashboard } from '../../../../components/dashboard/EmptyDashboard';
import { TileGrid } from '../../../../components/dashboard/TileGrid';
import { DeviceHeader } from '../../../../components/devices/DeviceHeader';
import { EdgeToEdgeScreen, QueryState } from '../../../../components/ui';
import { useTiles } from '../../../../lib/api/tiles';
import { useCurrentDevice } from '../../../../lib/devices/currentDevice';
import { useDeviceStatus } from '../../../../lib/devices/useDeviceStatus';

export default function DashboardScreen() {
  const device = useCurrentDevice();
  const tilesQuery = useTiles(device.id);
  const isReachable = useDeviceStatus(device).status === 'online';
  const scriptActivity = device.scriptState === 'stopped' ? 'stopped' : 'active';

  return (
    <EdgeToEdgeScreen header={<DeviceHeader section="dashboard" />}>
      {tilesQuery.data && <DashboardBanner device={device} />}
      <QueryState query={tilesQuery} skeleton={<DashboardSkeleton />}>
        {(tiles) =>
          tiles.length === 0 ? (
            <EmptyDashboard device={device} />
          ) : (
            <TileGrid
              deviceId={device.id}
              tiles={tiles}
              activity={isReachable ? scriptActivity : 'unreachable'}
            />
          )
        }
      </QueryState>
    </EdgeToEdgeScreen>
  );
}
