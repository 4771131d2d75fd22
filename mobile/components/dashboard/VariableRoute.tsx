import type { Variable, VariableType } from '@tinwire/protocol';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTiles } from '../../lib/api/tiles';
import { useCurrentDevice } from '../../lib/devices/currentDevice';
import { Button, EmptyState, QueryState, ScrollScreen, StackHeader } from '../ui';
import { HistorySkeleton } from './HistorySkeleton';

interface VariableRouteProps {
  /** The types that the screen can show. */
  types: VariableType[];
  children: (variable: Variable) => ReactNode;
}

/** Looks up the variable that the route's `variable` parameter names. */
export function VariableRoute({ types, children }: VariableRouteProps) {
  const { t } = useTranslation('dashboard', { keyPrefix: 'missing' });
  const { variable: key } = useLocalSearchParams<{ variable?: string }>();
  const device = useCurrentDevice();
  const tilesQuery = useTiles(device.id);
  const variable = tilesQuery.data?.find(({ variableKey }) => variableKey === key)?.variable;

  if (variable && types.includes(variable.type)) {
    return children(variable);
  }
  return (
    <ScrollScreen header={<StackHeader title={device.name} />}>
      <QueryState query={tilesQuery} skeleton={<HistorySkeleton />}>
        {() => (
          <EmptyState
            icon="grid-outline"
            color="textSecondary"
            title={t('title')}
            message={t('message')}
          >
            <Button label={t('action')} onPress={() => router.dismissTo(`/devices/${device.id}`)} />
          </EmptyState>
        )}
      </QueryState>
    </ScrollScreen>
  );
}
