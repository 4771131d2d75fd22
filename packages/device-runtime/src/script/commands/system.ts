import { joinValues, Sleep, type Value } from '@tinwire/language/board';
import { formatLocalTime } from './time';
import type { Commands } from './types';

export const SYSTEM_COMMANDS = {
  print([values], { host }) {
    host.printText(joinValues(values, ' '));
    return null;
  },
  get_status(_values, { host: { hardware, wallClock } }) {
    return new Map<string, Value>([
      ['chip', hardware.identity.chip],
      ['firmware', hardware.identity.firmwareVersion],
      ['uptime_s', Math.floor(hardware.clock.getUptimeMs() / 1000)],
      ['free_memory_kb', Math.floor(hardware.getFreeMemoryBytes() / 1024)],
      ['wifi_dbm', hardware.wifi.getRssi()],
      ['time', formatLocalTime(wallClock, 'YYYY-MM-DD HH:mm:ss')],
    ]);
  },
  reboot_device(_values, { host }) {
    host.hardware.reboot();
    return new Sleep(Infinity);
  },
} satisfies Partial<Commands>;
