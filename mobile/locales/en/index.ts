import alerts from './alerts.json';
import assistant from './assistant.json';
import auth from './auth.json';
import common from './common.json';
import dashboard from './dashboard.json';
import devices from './devices.json';
import files from './files.json';
import firmware from './firmware.json';
import reference from './reference.json';
import settings from './settings.json';

export default {
  alerts,
  assistant,
  auth,
  common,
  dashboard,
  devices,
  files,
  firmware,
  reference,
  settings,
};
