import {
  type Clock,
  type FileSystem,
  type Hardware,
  type ResetReason,
  type SetupSerial,
  startDevice,
} from '@tinwire/device-runtime';
import { createSimulatedIo, type SimulatedIo } from '../io/simulatedIo';
import { BootClock } from '../system/bootClock';
import { type FlashContents, saveFlash } from '../system/flashContents';
import { MemoryFileSystem } from '../system/memoryFileSystem';
import { MemoryKeyValueStore } from '../system/memoryKeyValueStore';
import { nodeCryptography } from '../system/nodeCryptography';
import { nodeEncoding } from '../system/nodeEncoding';
import { nodeHttpClient } from '../system/nodeHttpClient';
import { openNodeSocket } from '../system/nodeSocket';
import { realClock } from '../system/realClock';
import { createSerialLine } from '../system/serialLine';
import type { SimulatedFirmware } from '../system/simulatedImage';
import { SimulatedNetwork } from '../system/simulatedNetwork';
import { selectBootFirmware, SimulatedSlots } from '../system/simulatedSlots';
import { SimulatedWifi } from '../system/simulatedWifi';
import { DEFAULT_ACCESS_POINT, type SimulatedBoardOptions } from './boardOptions';
import { prepareFlash } from './prepareFlash';

const BOOT_DURATION_MS = 50;
const SAVE_DELAY_MS = 200;
const FREE_MEMORY_BYTES = { withPsram: 2 * 1024 * 1024, withoutPsram: 96 * 1024 };

/** Starts the real device runtime on simulated hardware. */
export function startSimulatedBoard(options: SimulatedBoardOptions): SimulatedBoard {
  const board = new SimulatedBoard(options);
  board.powerOn();
  return board;
}

export class SimulatedBoard {
  /** Sets sensor readings and shows pin levels. */
  readonly io: SimulatedIo;
  readonly network: SimulatedNetwork;
  /** Called after each atomic write to flash. Calling `powerOff` in it cuts the power right there. */
  onFlashWrite: (() => void) | null = null;
  private readonly serialLine = createSerialLine();
  private readonly clock: Clock;
  private flash: FlashContents;
  private bootClock: BootClock | null = null;
  private saveTimeout: NodeJS.Timeout | undefined;

  constructor(private readonly options: SimulatedBoardOptions) {
    this.flash = prepareFlash(options);
    this.clock = options.clock ?? realClock;
    this.io = createSimulatedIo({ clock: this.clock });
    this.network = new SimulatedNetwork(options.openSocket ?? openNodeSocket);
  }

  /** The phone's end of the USB cable. */
  get serial(): SetupSerial {
    return this.serialLine.hostEnd;
  }

  /** Direct access to the disk, including the runtime's own files. */
  get files(): FileSystem {
    return new MemoryFileSystem(this.flash.files, this.options.diskCapacityBytes);
  }

  powerOn(): void {
    if (!this.bootClock) this.boot('power-on');
  }

  /** Cuts the power. The runtime is not notified, and its socket is not closed. */
  powerOff(): void {
    this.bootClock?.halt();
    this.bootClock = null;
    this.network.abandonSockets();
    this.serialLine.boardEnd.setListener(() => {});
    this.io.reset();
    // Code that is still on the call stack goes on writing, but only to the old copy.
    this.flash = structuredClone(this.flash);
  }

  /** Resets the board as a panic or the watchdog would. */
  crash(): void {
    this.reset('crash');
  }

  /** Ends the simulation and releases its sockets and timers. */
  stop(): void {
    this.powerOff();
    this.network.closeAbandonedSockets();
    this.persistFlash();
  }

  private reset(reason: ResetReason): void {
    this.powerOff();
    this.bootClock = new BootClock(this.clock);
    this.bootClock.setTimeout(() => this.boot(reason), BOOT_DURATION_MS);
  }

  private boot(resetReason: ResetReason): void {
    const firmware = selectBootFirmware(this.flash.slots);
    if (firmware.defect === 'crashes-at-boot') return this.crash();
    this.network.closeAbandonedSockets();
    this.bootClock = new BootClock(this.clock);
    const hardware = this.createHardware(this.bootClock, firmware, resetReason);
    startDevice(hardware, (script) => this.io.wireScript(script.peripherals));
  }

  private createHardware(
    clock: BootClock,
    firmware: SimulatedFirmware,
    resetReason: ResetReason,
  ): Hardware {
    const { chip, http = nodeHttpClient, wifiNetworks = [DEFAULT_ACCESS_POINT] } = this.options;
    const onWrite = () => this.handleFlashWrite(clock);
    const accessPoints = firmware.defect === 'cannot-connect' ? [] : wifiNetworks;
    const wifi = new SimulatedWifi(clock, this.network, accessPoints);
    const hasPsram = chip === 'S3' || chip === 'P4';
    return {
      identity: { chip, firmwareBuild: firmware.build, firmwareVersion: firmware.version },
      resetReason,
      clock,
      io: this.io,
      files: new MemoryFileSystem(this.flash.files, this.options.diskCapacityBytes, onWrite),
      keyValueStore: new MemoryKeyValueStore(this.flash.values, onWrite),
      updateSlots: new SimulatedSlots(this.flash.slots, onWrite),
      encoding: nodeEncoding,
      cryptography: nodeCryptography,
      setupSerial: this.serialLine.boardEnd,
      wifi,
      http: {
        sendRequest: async (request) =>
          wifi.hasInternet
            ? clock.guardPromise(http.sendRequest(request))
            : { failure: 'unreachable' },
      },
      openSocket: (socketOptions) => {
        if (wifi.hasInternet) return this.network.openSocket(socketOptions);
        const failure = clock.setTimeout(socketOptions.onClose, 0);
        return { send: () => {}, close: () => failure.cancel() };
      },
      getRandom: this.options.getRandom ?? Math.random,
      getFreeMemoryBytes: () => FREE_MEMORY_BYTES[hasPsram ? 'withPsram' : 'withoutPsram'],
      feedWatchdog: () => {},
      reboot: () => this.reset('software'),
    };
  }

  private handleFlashWrite(clock: BootClock): void {
    if (clock.isHalted) return;
    if (this.options.storageDirectory) {
      this.saveTimeout ??= setTimeout(() => this.persistFlash(), SAVE_DELAY_MS);
    }
    this.onFlashWrite?.();
  }

  private persistFlash(): void {
    clearTimeout(this.saveTimeout);
    this.saveTimeout = undefined;
    if (this.options.storageDirectory) saveFlash(this.options.storageDirectory, this.flash);
  }
}
