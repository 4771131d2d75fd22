import { DeviceHeader } from '../../../../components/devices/DeviceHeader';
import { WorkspaceGate } from '../../../../components/editor/WorkspaceGate';
import { TerminalSection } from '../../../../components/terminal/TerminalSection';

export default function TerminalScreen() {
  return (
    <WorkspaceGate header={<DeviceHeader section="terminal" />}>
      <TerminalSection />
    </WorkspaceGate>
  );
}
