import { DeviceHeader } from '../../../../components/devices/DeviceHeader';
import { WorkspaceGate } from '../../../../components/editor/WorkspaceGate';
import { FilesSection } from '../../../../components/files/FilesSection';

export default function FilesScreen() {
  return (
    <WorkspaceGate header={<DeviceHeader section="files" />}>
      <FilesSection />
    </WorkspaceGate>
  );
}
