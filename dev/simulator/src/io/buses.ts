import type { Io } from '@tinwire/device-runtime';
import type { SimulatedChip } from './simulatedChip';

type Buses = Pick<Io, 'openI2cBus' | 'openSpiBus' | 'openUart' | 'openOneWireBus'>;

const UART_PERIOD_MS = 1000;
const ONE_WIRE_MATCH_ROM = 0x55;
const ROM_CODE_BYTES = 8;

/** A bus clocks in exactly `byteCount` bytes, whatever the part has to send. */
function resizeBytes(bytes: number[], byteCount: number, idleByte = 0): Uint8Array {
  return new Uint8Array(byteCount).map((_, index) => bytes[index] ?? idleByte);
}

export function createBuses({ clock, pins, circuit }: SimulatedChip): Buses {
  return {
    openI2cBus: ({ sdaPin, sclPin }) => ({
      close: pins.claimPins([sdaPin, sclPin]).close,
      transfer(address, bytes, readCount) {
        const part = circuit
          .findParts('i2c', sdaPin)
          .find((candidate) => candidate.address === address);
        const response = part?.transfer([...bytes], readCount);
        return response && resizeBytes(response, readCount);
      },
    }),

    openSpiBus: ({ sckPin, mosiPin, misoPin }) => ({
      close: pins.claimPins([sckPin, mosiPin, misoPin]).close,
      openDevice({ csPin }) {
        const sendBytes = (bytes: Uint8Array) =>
          circuit.findParts('spi', csPin ?? sckPin)[0]?.transfer([...bytes]) ?? [];
        return {
          close: pins.claimPins([csPin]).close,
          write: sendBytes,
          transfer: (bytes) => resizeBytes(sendBytes(bytes), bytes.length),
        };
      },
    }),

    openUart({ rxPin, txPin, onReceive }) {
      const claim = pins.claimPins([rxPin, txPin]);
      let timer = clock.setTimeout(receiveText, UART_PERIOD_MS);

      function receiveText(): void {
        if (!claim.isOpen()) return;
        timer = clock.setTimeout(receiveText, UART_PERIOD_MS);
        const text = circuit.findParts('uart', rxPin)[0]?.emitText();
        if (text) onReceive(Uint8Array.from(text, (character) => character.charCodeAt(0)));
      }

      return {
        write: (bytes) => circuit.findParts('uart', rxPin)[0]?.receiveBytes?.([...bytes]),
        close() {
          timer.cancel();
          claim.close();
        },
      };
    },

    openOneWireBus({ pin }) {
      const listParts = () => circuit.findParts('oneWire', pin);
      let response: number[] = [];
      return {
        close: pins.claimPins([pin]).close,
        reset: () => listParts().length > 0,
        search: () => listParts().map(({ romCode }) => new Uint8Array(romCode)),
        write([romCommand, ...bytes]) {
          const selector = romCommand === ONE_WIRE_MATCH_ROM ? bytes.splice(0, ROM_CODE_BYTES) : [];
          response = listParts()
            .filter(({ romCode }) => selector.every((byte, index) => byte === romCode[index]))
            .flatMap((part) => part.transfer(bytes));
        },
        read: (byteCount) => resizeBytes(response, byteCount, 0xff),
      };
    },
  };
}
