import { FlashError, type SerialHost } from '@tinwire/flasher';

export const webSerialHost: SerialHost = {
  async requestPort() {
    try {
      return await navigator.serial.requestPort();
    } catch (cause) {
      const isDismissed = cause instanceof DOMException && cause.name === 'NotFoundError';
      throw new FlashError(isDismissed ? 'no-board' : 'permission-denied', { cause });
    }
  },

  async findPort({ usbVendorId }) {
    const ports = await navigator.serial.getPorts();
    const [port, otherPort] = ports.filter(
      (candidate) => candidate.getInfo().usbVendorId === usbVendorId,
    );
    // With two boards to choose from, the wrong one could receive the device token.
    if (!port || otherPort) throw new FlashError('disconnected');
    return port;
  },
};
