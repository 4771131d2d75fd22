import type { TestBench } from './testBench';

interface PowerCutScenario {
  prepare: () => Promise<TestBench>;
  act: (bench: TestBench) => Promise<unknown>;
  verify: (bench: TestBench) => Promise<void> | void;
}

/**
 * Runs a scenario once for each write to flash that `act` causes. Each run cuts the power right
 * after its write, and calls `verify` when the board has booted again.
 */
export async function forEachPowerCut({ prepare, act, verify }: PowerCutScenario): Promise<void> {
  const writeCount = await runAndCutPower(await prepare(), act, Infinity);
  if (writeCount === 0) throw new Error('act must write to flash at least once');
  for (let lastWriteNumber = 1; lastWriteNumber <= writeCount; lastWriteNumber++) {
    const bench = await prepare();
    await runAndCutPower(bench, act, lastWriteNumber);
    await bench.cyclePower();
    await verify(bench);
  }
}

/** Returns the number of writes. */
async function runAndCutPower(
  bench: TestBench,
  act: PowerCutScenario['act'],
  lastWriteNumber: number,
): Promise<number> {
  let writeCount = 0;
  bench.board.onFlashWrite = () => {
    writeCount += 1;
    if (writeCount === lastWriteNumber) bench.board.powerOff();
  };
  await act(bench);
  bench.board.onFlashWrite = null;
  return writeCount;
}
