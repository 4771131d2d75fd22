import type { Variable } from '@tinwire/protocol';
import { useState } from 'react';
import { LAST_DAY } from '../../lib/api/telemetry';
import { useLiveTrack } from '../../lib/map/useLiveTrack';
import { HistorySkeleton } from '../dashboard/HistorySkeleton';
import { VariableScreen } from '../dashboard/VariableScreen';
import { QueryState } from '../ui';
import { PeriodPicker } from './PeriodPicker';
import { TrackDetails } from './TrackDetails';

export function TrackView({ variable }: { variable: Variable }) {
  const [period, setPeriod] = useState(LAST_DAY);
  const { query, track } = useLiveTrack(variable, period);

  return (
    <VariableScreen variable={variable} period={period}>
      <PeriodPicker period={period} onChange={setPeriod} />
      <QueryState query={query} skeleton={<HistorySkeleton />}>
        {() => <TrackDetails key={JSON.stringify(period)} variable={variable} track={track} />}
      </QueryState>
    </VariableScreen>
  );
}
