import { Screen, StackHeader } from '../../components/ui';

export default function OfflineReferenceScreen() {
  return <Screen header={<StackHeader />} />;
}
