import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { listSimulatedImages } from '../firmware/simulatedFirmware';
import { startUsbBoardRegistry } from './usbBoardRegistry';

const C3_QUERY = 'model=c3&mac=F412FA000001';

let flashDirectory;

beforeEach(async () => {
  flashDirectory = await mkdtemp(path.join(tmpdir(), 'tinwire-boards-'));
  onTestFinished(() => rm(flashDirectory, { recursive: true }));
});

function startRegistry() {
  const registry = startUsbBoardRegistry(flashDirectory);
  onTestFinished(() => registry.stop());
  return registry;
}

async function flashBoard(board) {
  for (const { offset, data } of listSimulatedImages('c3')) board.flash.write(offset, data);
  await board.setSignals({ dataTerminalReady: false, requestToSend: true });
  await board.setSignals({ dataTerminalReady: false, requestToSend: false });
}

test('equal options name the same board, however the query spells them', () => {
  const registry = startRegistry();

  expect(registry.getBoard('mac=f4:12:fa:00:00:01&model=c3')).toBe(registry.getBoard(C3_QUERY));
});

test('a flashed board runs its firmware after a restart', async () => {
  const registry = startRegistry();
  await flashBoard(registry.getBoard(C3_QUERY));
  registry.stop();

  expect(startRegistry().getBoard(C3_QUERY).state).toBe('firmware');
});

test('a blank board stays blank after a restart', () => {
  const registry = startRegistry();
  registry.getBoard(C3_QUERY);
  registry.stop();

  expect(startRegistry().getBoard(C3_QUERY).state).toBe('halted');
});
