import { ChartView } from '../../../components/chart/ChartView';
import { VariableRoute } from '../../../components/dashboard/VariableRoute';

export default function ChartScreen() {
  return (
    <VariableRoute types={['number', 'bool']}>
      {(variable) => <ChartView key={variable.key} variable={variable} />}
    </VariableRoute>
  );
}
