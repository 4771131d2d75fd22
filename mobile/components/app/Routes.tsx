import { ExpoRoot } from 'expo-router';

const routeContext = require.context('../../app');

// Fast Refresh needs the route context in a module without side effects.
export function Routes() {
  return <ExpoRoot context={routeContext} />;
}
