import { getFirstError, startSimulation } from '@tinwire/simulator';
import { expect, test } from 'vitest';

const TARGET = 'control target = create_slider(26, min: 15, max: 35, step: 0.5, unit: "°C")';
const PRINT_ON_CHANGE = `${TARGET}\non change target\nprint(target)\nend`;

/** Sets `target` to 30 under `firstSource`, then returns its value under `secondSource`. */
async function getValueAfterDeploy(firstSource, secondSource) {
  const simulation = await startSimulation(firstSource);
  simulation.script.setControl('target', 30);
  simulation.runScript(secondSource);
  return simulation.script.getControlValues().get('target');
}

test.each([
  [TARGET, { type: 'number', min: 15, max: 35, step: 0.5, unit: '°C' }, 26],
  ['control light = create_switch(true)', { type: 'bool' }, true],
  ['control text = create_text_input("Hi")', { type: 'string' }, 'Hi'],
])('%s declares and publishes a writable variable', async (source, declaration, value) => {
  const simulation = await startSimulation(source);
  expect(simulation.events).toMatchObject([
    { type: 'declare', declaration: { ...declaration, writable: true } },
    { type: 'publish', value },
  ]);
});

test('a dashboard write runs on change', async () => {
  const simulation = await startSimulation(PRINT_ON_CHANGE);
  simulation.script.setControl('target', 30);
  await simulation.advanceBy(10);
  expect(simulation.getPrintedTexts()).toEqual(['26', '30']);
});

test('an assignment in the script runs on change', async () => {
  const simulation = await startSimulation(`${PRINT_ON_CHANGE}\nevery 1h\ntarget = 20\nend`);
  await simulation.advanceBy(10);
  expect(simulation.getPrintedTexts()).toEqual(['26', '20']);
});

test('an assignment in the script publishes the value', async () => {
  const simulation = await startSimulation(`${TARGET}\ntarget = 20`);
  expect(simulation.getEvents('publish').at(-1)).toMatchObject({ key: 'target', value: 20 });
});

test('writing the same value does not run on change', async () => {
  const simulation = await startSimulation(PRINT_ON_CHANGE);
  simulation.script.setControl('target', 26);
  await simulation.advanceBy(10);
  expect(simulation.getPrintedTexts()).toEqual(['26']);
});

test('changes during a run give one more run with the newest value', async () => {
  const simulation = await startSimulation(
    `${TARGET}\non change target\nprint(target)\nsleep(1s)\nend`,
  );
  for (const value of [27, 28, 29]) simulation.script.setControl('target', value);
  await simulation.advanceBy(5_000);
  expect(simulation.getPrintedTexts()).toEqual(['26', '29']);
});

test('a write outside the range is clamped', async () => {
  const { script } = await startSimulation(TARGET);
  expect(script.setControl('target', 99)).toBe(35);
});

test('a write of another type changes nothing', async () => {
  const { script } = await startSimulation(TARGET);
  expect(script.setControl('target', true)).toBe(26);
});

test('the dashboard cannot write an ordinary variable', async () => {
  const { script } = await startSimulation('let secret = 1');
  expect(script.setControl('secret', 2)).toBeUndefined();
});

test('assigning null to a control is an error', async () => {
  expect(await getFirstError(`${TARGET}\ntarget = null`)).toMatchObject({
    code: 'null-value',
    line: 2,
  });
});

test('a value survives a restart', async () => {
  expect(await getValueAfterDeploy(TARGET, TARGET)).toBe(30);
});

test('a value is clamped to the range of a new script', async () => {
  expect(await getValueAfterDeploy(TARGET, 'control target = create_slider(5, max: 20)')).toBe(20);
});

test('a control that changed its type starts from its initial value', async () => {
  expect(await getValueAfterDeploy(TARGET, 'control target = create_switch(true)')).toBe(true);
});

test('a control with persistent: false starts from its initial value', async () => {
  const source = 'control target = create_slider(26, persistent: false)';
  expect(await getValueAfterDeploy(source, source)).toBe(26);
});
