import { VariableRoute } from '../../../components/dashboard/VariableRoute';
import { TrackView } from '../../../components/map/TrackView';

export default function MapScreen() {
  return (
    <VariableRoute types={['position']}>
      {(variable) => <TrackView key={variable.key} variable={variable} />}
    </VariableRoute>
  );
}
