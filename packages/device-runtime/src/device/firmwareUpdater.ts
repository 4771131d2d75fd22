import type { BuildName, TransferTarget } from '@tinwire/protocol';
import type { System, Timer } from '../hardware/system';
import type { TransferSink, TransferStart } from './files/transfers';
import { RequestError } from './messages';

/** New firmware that has not reached the server by then is rolled back. */
const CONFIRMATION_TIMEOUT_MS = 5 * 60_000;
/** Allows the response to `transfer_finish` to be sent. */
const REBOOT_DELAY_MS = 500;

type FirmwareTarget = Extract<TransferTarget, { kind: 'firmware' }>;

export interface SignedFields {
  build: BuildName;
  version: string;
  /** Of the app image. */
  sha256: string;
}

/** The text that the operator's key signs. It ties an image to one build and one version. */
export function formatSignedMessage({ build, version, sha256 }: SignedFields): string {
  return `tinwire-firmware\n${build}\n${version}\n${sha256}`;
}

/** Writes a signed image to the inactive slot, and keeps it only once it has reached the server. */
export class FirmwareUpdater {
  private confirmationTimer: Timer | null = null;
  private isRebooting = false;

  constructor(
    private readonly system: System,
    private readonly reboot: () => void,
  ) {}

  /** Any reset before `confirmFirmware` makes the bootloader return to the previous slot. */
  start(): void {
    if (!this.system.updateSlots.isAwaitingConfirmation()) return;
    this.confirmationTimer = this.system.clock.setTimeout(this.reboot, CONFIRMATION_TIMEOUT_MS);
  }

  confirmFirmware(): void {
    if (!this.confirmationTimer) return;
    this.system.updateSlots.confirm();
    this.confirmationTimer.cancel();
    this.confirmationTimer = null;
  }

  /** The signature covers `sha256`, which the transfer verifies before it calls `commit`. */
  openSink(target: FirmwareTarget, { sizeBytes, sha256 }: TransferStart): TransferSink {
    const { identity, updateSlots } = this.system;
    if (this.isRebooting) throw new RequestError('device-busy');
    if (target.build !== identity.firmwareBuild) {
      throw new RequestError('firmware-wrong-build', {
        build: target.build,
        expectedBuild: identity.firmwareBuild,
      });
    }
    if (!this.hasValidSignature(target, sha256)) {
      throw new RequestError('firmware-signature-invalid');
    }
    if (sizeBytes > updateSlots.getSlotSizeBytes()) throw new RequestError('firmware-too-large');
    updateSlots.beginWrite();
    return {
      write: (bytes) => updateSlots.write(bytes),
      commit: () => this.activateSlot(),
      discard: () => updateSlots.abortWrite(),
    };
  }

  private hasValidSignature(
    { build, version, signature }: FirmwareTarget,
    sha256: string,
  ): boolean {
    const { cryptography, encoding } = this.system;
    const message = encoding.encodeUtf8(formatSignedMessage({ build, version, sha256 }));
    return cryptography.verifySignature(message, encoding.decodeBase64(signature));
  }

  private activateSlot(): void {
    if (!this.system.updateSlots.activate()) throw new RequestError('firmware-invalid');
    this.isRebooting = true;
    this.system.clock.setTimeout(this.reboot, REBOOT_DELAY_MS);
  }
}
