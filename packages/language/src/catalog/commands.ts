import { DASHBOARD_COMMANDS } from './commands/dashboard';
import { DATA_COMMANDS } from './commands/data';
import { MATHS_COMMANDS } from './commands/maths';
import { STORAGE_COMMANDS } from './commands/storage';
import { SYSTEM_COMMANDS } from './commands/system';
import { TIME_COMMANDS } from './commands/time';
import { WEB_COMMANDS } from './commands/web';

export const COMMANDS = {
  ...DASHBOARD_COMMANDS,
  ...SYSTEM_COMMANDS,
  ...TIME_COMMANDS,
  ...MATHS_COMMANDS,
  ...DATA_COMMANDS,
  ...WEB_COMMANDS,
  ...STORAGE_COMMANDS,
};

export type CommandName = keyof typeof COMMANDS;

/** The commands that stand after `control name =`, and nowhere else. */
export const CONTROL_COMMAND_NAMES: readonly string[] = [
  'create_slider',
  'create_switch',
  'create_text_input',
] satisfies CommandName[];
