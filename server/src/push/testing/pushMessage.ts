import type { PushMessage } from '../pushSender';

export const PUSH_MESSAGE: PushMessage = {
  alertId: '0b0e6f0c-54d1-4c63-9d4e-3f0a4f3d7a11',
  deviceId: '6f1d7c52-8a3b-4a5e-b0c1-2d9e8f7a6b54',
  title: 'Garage freezer',
  body: 'Freezer is warm',
  ts: Date.UTC(2027, 0, 8),
};
