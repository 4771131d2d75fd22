import { randomBytes } from 'node:crypto';
import { listSimulatedImages } from '@tinwire/dev-server';
import { BUILD_NAMES } from '@tinwire/protocol';
import { APP_OFFSET } from '@tinwire/simulator/usb';
import { afterEach, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { selectBuild } from '../setup/firmware';
import { plugSimulatedBoard } from '../testing/simulatedUsb';

const BUILDS = BUILD_NAMES.map((name) => ({ name }));

// The clock jumps to the next timer, so resets, writes and timeouts take no real time.
beforeEach(() => void vi.useFakeTimers().setTimerTickMode('nextTimerAsync'));
afterEach(() => void vi.useRealTimers());

function createBuild(buildName) {
  return { images: listSimulatedImages(buildName) };
}

async function connectBoard(options?) {
  const { board, flasher } = plugSimulatedBoard(options);
  onTestFinished(() => board.stop());
  await flasher.connect();
  return { board, flasher };
}

async function detectBoard(options?) {
  const { board, flasher } = await connectBoard(options);
  const detected = await flasher.detect();
  const flashBuild = (buildName = 's3-octal') => flasher.flash(createBuild(buildName), () => {});
  return { board, flasher, detected, flashBuild };
}

describe('detection', () => {
  test.each([
    ['classic', 'CLASSIC', 4, 0, null],
    ['s3-n16r8', 'S3', 16, 8, 'octal'],
    ['s3-n8r2', 'S3', 8, 2, 'quad'],
    ['s3-n8r4', 'S3', 8, 4, 'quad'],
    ['s3-n8', 'S3_NOPSRAM', 8, 0, null],
    ['c3', 'C3', 4, 0, null],
    ['c6', 'C6', 8, 0, null],
    ['p4', 'P4', 16, 32, null],
  ])('reads the chip, memory and MAC of a %s', async (model, chip, flashMb, psramMb, psramMode) => {
    const mac = 'F4C0DB8A0001';
    const { detected } = await detectBoard({ model, mac });
    expect(detected).toEqual({ chip, flashMb, psramMb, psramMode, mac });
  });

  test.each([
    ['unsupported-chip', { model: 'h2' }],
    ['locked-chip', { model: 'c3', fault: 'secure-boot' }],
    ['locked-chip', { model: 'classic', fault: 'secure-boot' }],
    ['flash-unreadable', { fault: 'flash-disconnected' }],
    ['bootloader-timeout', { model: 'classic', fault: 'no-auto-boot' }],
  ])('fails with %s for %j', async (code, options) => {
    await expect(detectBoard(options)).rejects.toMatchObject({ code });
  });

  test('reaches a board without an auto-boot circuit while BOOT is held', async () => {
    const { board, flasher } = await connectBoard({ model: 'classic', fault: 'no-auto-boot' });
    board.isBootButtonPressed = true;
    expect(await flasher.detect()).toMatchObject({ chip: 'CLASSIC' });
  });

  test('reports a port that another program has open', async () => {
    const { board, flasher } = await connectBoard();
    await board.open(115_200, { onData() {}, onDisconnect() {} });
    await expect(flasher.detect()).rejects.toMatchObject({ code: 'port-busy' });
  });

  test('returns the board to its firmware on disconnect', async () => {
    const { board, flasher, flashBuild } = await detectBoard();
    await flashBuild();
    await flasher.connect();
    await flasher.detect();

    await flasher.disconnect();

    expect(board.state).toBe('firmware');
  });
});

describe('build selection', () => {
  const BUILD_NAMES_BY_MODEL = [
    ['classic', 'classic'],
    ['s3-n16r8', 's3-octal'],
    ['s3-n8r2', 's3-quad'],
    ['s3-n8', 's3-nopsram'],
    ['c3', 'c3'],
    ['c6', 'c6'],
    ['p4', 'p4'],
  ];

  test.each(BUILD_NAMES_BY_MODEL)('a %s gets the %s build', async (model, buildName) => {
    const { detected } = await detectBoard({ model });
    expect(selectBuild(detected, BUILDS).name).toBe(buildName);
  });

  test.each(BUILD_NAMES_BY_MODEL)('a %s boots the %s build', async (model, buildName) => {
    const { board, flasher, flashBuild } = await detectBoard({ model });

    await flashBuild(buildName);
    await flasher.startFirmware();

    expect(board.state).toBe('firmware');
  });

  test('never substitutes the build for the other PSRAM mode', async () => {
    const { detected } = await detectBoard({ model: 's3-n8r2' });
    expect(() => selectBuild(detected, [{ name: 's3-octal' }])).toThrow('no-firmware');
  });

  test('refuses a board with less than 4 MB of flash', async () => {
    const { detected } = await detectBoard({ model: 's3-n2' });
    expect(() => selectBuild(detected, BUILDS)).toThrow('flash-too-small');
  });
});

describe('writing', () => {
  test('stores an incompressible image of an odd length exactly', async () => {
    const { board, flasher } = await detectBoard();
    const data = randomBytes(150_001);

    await flasher.flash({ images: [{ offset: APP_OFFSET, data }] }, () => {});

    expect(board.flash.read(APP_OFFSET, data.length).equals(data)).toBe(true);
  });

  test.each([
    ['settings before the app', 0x9000],
    ['files after the app', 0x60000],
  ])('keeps the %s', async (_, offset) => {
    const { board, flashBuild } = await detectBoard();
    board.flash.write(offset, Buffer.from('user data'));

    await flashBuild();

    expect(board.flash.read(offset, 9).toString()).toBe('user data');
  });

  test('reports a progress that rises from 0 to 100', async () => {
    const { flasher } = await detectBoard();
    const percents = [];

    await flasher.flash(createBuild('s3-octal'), (percent) => percents.push(percent));

    expect(percents).toEqual(percents.toSorted((left, right) => left - right));
    expect([percents.at(0), percents.at(-1)]).toEqual([0, 100]);
  });

  test('fails when the MD5 of the written flash differs', async () => {
    const { flashBuild } = await detectBoard({ fault: 'flash-worn' });
    await expect(flashBuild()).rejects.toMatchObject({
      code: 'write-failed',
      cause: { message: expect.stringContaining('MD5') },
    });
  });

  test('reports a cable that is pulled mid-write', async () => {
    const { flashBuild } = await detectBoard({ fault: 'unplugged-mid-write' });
    await expect(flashBuild()).rejects.toMatchObject({ code: 'disconnected' });
  });

  test('flashes a board again after an interrupted write', async () => {
    const { board, flasher, flashBuild } = await detectBoard();
    const unplugHalfway = (percent) => percent >= 50 && board.unplug();
    await expect(flasher.flash(createBuild('s3-octal'), unplugHalfway)).rejects.toThrow();

    await flasher.connect();
    await flasher.detect();
    await flashBuild();
    await flasher.startFirmware();

    expect(board.state).toBe('firmware');
  });

  test('finishes a running write before it disconnects', async () => {
    const { board, flasher, flashBuild } = await detectBoard();
    await Promise.all([flashBuild(), flasher.disconnect()]);
    expect(board.state).toBe('firmware');
  });

  test('continues a write after the app was suspended for a minute', async () => {
    const { board, flashBuild } = await detectBoard();
    const writeFlash = board.flash.write.bind(board.flash);
    vi.spyOn(board.flash, 'write').mockImplementationOnce((offset, data) => {
      writeFlash(offset, data);
      // Runs after the board has scheduled its response, and while esptool-js polls for it.
      setTimeout(() => vi.advanceTimersByTime(60_000));
    });

    await expect(flashBuild()).resolves.toBeUndefined();
  });
});

describe('starting the firmware', () => {
  test('times out when the flashed build does not boot', async () => {
    const { flasher, flashBuild } = await detectBoard({ model: 's3-n8r2' });
    await flashBuild('s3-octal');
    await expect(flasher.startFirmware()).rejects.toMatchObject({ code: 'firmware-timeout' });
  });

  test('follows a native USB port that re-enumerates', async () => {
    const { flasher, flashBuild } = await detectBoard({ fault: 'reenumerates' });
    await flashBuild();
    await flasher.startFirmware();
    expect(await flasher.scanNetworks()).toHaveLength(1);
  });
});
