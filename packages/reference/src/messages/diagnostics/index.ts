import type { DiagnosticKey } from '@tinwire/language';
import type { MessageTable } from '../messageTable';
import { nameMessages } from './nameMessages';
import { syntaxMessages } from './syntaxMessages';
import { valueMessages } from './valueMessages';
import { wiringMessages } from './wiringMessages';

export const diagnosticMessages: MessageTable<DiagnosticKey> = {
  ...syntaxMessages,
  ...wiringMessages,
  ...nameMessages,
  ...valueMessages,
};
