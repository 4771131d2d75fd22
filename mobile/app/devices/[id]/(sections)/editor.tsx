import { DeviceHeader } from '../../../../components/devices/DeviceHeader';
import { EditorSection } from '../../../../components/editor/EditorSection';
import { WorkspaceGate } from '../../../../components/editor/WorkspaceGate';

export default function EditorScreen() {
  return (
    <WorkspaceGate header={<DeviceHeader section="editor" />}>
      <EditorSection />
    </WorkspaceGate>
  );
}
