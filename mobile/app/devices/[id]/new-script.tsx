import { TemplateList } from '../../../components/editor/TemplateList';
import { WorkspaceGate } from '../../../components/editor/WorkspaceGate';

export default function NewScriptScreen() {
  return (
    <WorkspaceGate>
      <TemplateList />
    </WorkspaceGate>
  );
}
