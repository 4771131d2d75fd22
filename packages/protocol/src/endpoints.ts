import { accountEndpoints } from './account';
import { alertEndpoints } from './alerts';
import { assistantEndpoints } from './assistant';
import { deviceEndpoints } from './devices';
import { exampleEndpoints } from './examples';
import { fileEndpoints } from './files';
import { firmwareEndpoints } from './firmware';
import { scriptEndpoints } from './scripts';
import { telemetryEndpoints } from './telemetry';
import { terminalEndpoints } from './terminal';
import { variableEndpoints } from './variables';

/** Every REST route that takes a bearer token. */
export const endpoints = {
  ...accountEndpoints,
  ...deviceEndpoints,
  ...variableEndpoints,
  ...telemetryEndpoints,
  ...scriptEndpoints,
  ...exampleEndpoints,
  ...fileEndpoints,
  ...terminalEndpoints,
  ...alertEndpoints,
  ...assistantEndpoints,
  ...firmwareEndpoints,
};
