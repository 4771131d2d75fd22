import { DeferredCall } from '../hardware/deferredCall';
import type { Hardware } from '../hardware/hardware';
import { ScriptInstaller } from './deploy/scriptInstaller';
import { ScriptProcess, type ScriptServices, type ScriptStartHook } from './deploy/scriptProcess';
import { ScriptStore } from './deploy/scriptStore';
import { ScriptSupervisor } from './deploy/scriptSupervisor';
import { FileManager } from './files/fileManager';
import { Transfers } from './files/transfers';
import { UserFiles } from './files/userFiles';
import { FirmwareUpdater } from './firmwareUpdater';
import { createReporters } from './reporting/reporters';
import { createScriptValues } from './storage/scriptValues';
import { WearLimitedStore } from './storage/wearLimitedStore';
import { WallClock } from './wallClock';

/** A script that reboots at its start must leave time to connect and receive Stop or a deploy. */
const MIN_UPTIME_FOR_REPEATED_REBOOT_MS = 30_000;
/** Allows the script's last output to be sent. */
const SCRIPT_REBOOT_DELAY_MS = 500;

export type Subsystems = ReturnType<typeof createSubsystems>;

/** Builds and wires everything that works without a connection. It starts nothing. */
export function createSubsystems(hardware: Hardware, beforeScriptStart?: ScriptStartHook) {
  const { clock, keyValueStore } = hardware;
  const wallClock = new WallClock(clock);
  const reporters = createReporters(hardware, wallClock);
  const { terminal, telemetry, alerts } = reporters;
  const wearLimitedStore = new WearLimitedStore(keyValueStore, clock);
  const store = new ScriptStore(hardware.files, keyValueStore);
  const files = new UserFiles({
    disk: hardware.files,
    store: wearLimitedStore,
    wallClock,
    getActiveScriptPath: () => store.state.active?.path ?? null,
  });

  function rebootBoard(): void {
    process.stop();
    wearLimitedStore.flush();
    hardware.reboot();
  }

  const scriptReboot = new DeferredCall(clock, rebootBoard);
  function scheduleScriptReboot(): void {
    const minUptimeMs = hardware.resetReason === 'software' ? MIN_UPTIME_FOR_REPEATED_REBOOT_MS : 0;
    scriptReboot.schedule(Math.max(SCRIPT_REBOOT_DELAY_MS, minUptimeMs - clock.getUptimeMs()));
  }

  const scriptServices: ScriptServices = {
    hardware: { ...hardware, files, reboot: scheduleScriptReboot },
    wallClock,
    values: createScriptValues(wearLimitedStore),
    declareVariable: (declaration) => telemetry.declareVariable(declaration),
    publishValue: (key, value) => telemetry.publishValue(key, value),
    printText: (text) => terminal.writeScriptText(text),
    reportError: (error) => terminal.writeScriptError(error),
    reportWarning: (warning) => terminal.writeScriptWarning(warning),
    raiseAlert: (alert) => alerts.addAlert(alert),
  };
  const process = new ScriptProcess(scriptServices, beforeScriptStart);
  const supervisor = new ScriptSupervisor({ system: hardware, store, process, ...reporters });
  const installer = new ScriptInstaller({ system: hardware, files, store, supervisor });
  const fileManager = new FileManager(hardware, files, installer);
  const updater = new FirmwareUpdater(hardware, rebootBoard);
  const transfers = new Transfers(hardware, (start) => {
    const { target, sizeBytes } = start;
    switch (target.kind) {
      case 'firmware':
        return updater.openSink(target, start);
      case 'script':
        return installer.openSink(target.path, target.deployId, sizeBytes);
      case 'file':
        return fileManager.openUploadSink(target.path, sizeBytes, target.overwrite);
    }
  });

  return {
    ...reporters,
    wallClock,
    store,
    process,
    supervisor,
    installer,
    fileManager,
    updater,
    transfers,
  };
}
