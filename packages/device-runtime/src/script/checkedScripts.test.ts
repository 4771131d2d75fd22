import { checkScript, COMMANDS, PERIPHERALS } from '@tinwire/language';
import { startSimulation } from '@tinwire/simulator';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const SEED = 3;
const RUN_COUNT = 400;

/** Each peripheral is named after its type. The checker cannot know the type of `opaque(x)`. */
const PREAMBLE = `config
  i2c = i2c(sda: 8, scl: 9)
  uart = uart(rx: 17, tx: 18)
  relay = relay(pin: 4, max_on_duration: 20ms)
  servo = servo(pin: 5)
  led_strip = led_strip(pin: 6, pixel_count: 8)
  sht3x = sht3x(bus: i2c)
  ssd1306 = ssd1306(bus: i2c)
end
control level = create_slider(5)
let shared = opaque([1, 2])
let cycle = []
append_item(cycle, {self: cycle})
function opaque(value)
  return [value][0]
end
function recurse(value)
  return recurse([value, value])
end`;
const PERIPHERAL_NAMES = ['i2c', 'uart', 'relay', 'servo', 'led_strip', 'sht3x', 'ssd1306'];
const OPERATORS = '+ - * / % == != < <= > >= and or & | ^ << >>'.split(' ');

const LITERALS = {
  number: ['0', '1', '2', '-1', '0.5', '90', '4294967296', '1e308', '-1e308', 'level'],
  duration: ['0s', '5ms', '1s', '9000h'],
  bool: ['true', 'false'],
  string: ['""', '"a"', '"red"', '"__proto__"', '"constructor"', '"😀"', '"{shared}"'],
  list: ['[]', '[1, 2]', '[null, "a"]', 'cycle'],
  map: ['{}', '{a: 1, toJSON: 2}', 'get_status()'],
  position: ['create_position(1, 2)'],
  time: ['00:00', '23:59'],
  any: ['null', 'shared', 'relay'],
};

const SIGNATURES = [
  ...Object.entries(COMMANDS).filter(([name]) => !/^create_(?!position)/.test(name)),
  ...PERIPHERAL_NAMES.flatMap((name) =>
    Object.entries(PERIPHERALS[name].methods).map(([method, entry]) => [
      `${name}.${method}`,
      entry,
    ]),
  ),
];

/** A template tag: the arbitrary for the text with each placeholder drawn from its arbitrary. */
function combineText(texts, ...arbitraries) {
  return fc.tuple(...arbitraries).map((values) => String.raw({ raw: texts }, ...values));
}

/** Most arguments have their declared type, so that calls get past validation. */
function createCalls(signatures, expression) {
  const createArgument = ({ type }) =>
    fc.oneof(
      {
        weight: 4,
        arbitrary: combineText`opaque(${fc.constantFrom(...[type].flat().flatMap((name) => LITERALS[name]))})`,
      },
      expression,
    );
  return fc
    .constantFrom(...signatures)
    .chain(([name, { parameters }]) =>
      fc.tuple(...parameters.map(createArgument)).map((values) => `${name}(${values.join(', ')})`),
    );
}

const { statement } = fc.letrec((tie) => {
  const expression = combineText`opaque(${tie('value')})`;
  return {
    value: fc.oneof(
      { maxDepth: 2, depthIdentifier: 'value' },
      { weight: 6, arbitrary: fc.constantFrom(...Object.values(LITERALS).flat()) },
      combineText`${expression} ${fc.constantFrom(...OPERATORS)} ${expression}`,
      combineText`${fc.constantFrom('-', 'not ')}${expression}`,
      combineText`[${expression}, {a: ${expression}}]`,
      combineText`${expression}[${expression}]`,
      createCalls(
        SIGNATURES.filter(([, { returns }]) => returns),
        expression,
      ),
    ),
    statement: fc.oneof(
      { maxDepth: 2, depthIdentifier: 'statement' },
      { weight: 12, arbitrary: createCalls(SIGNATURES, expression) },
      combineText`${fc.constantFrom('shared', 'level')} = ${expression}`,
      combineText`shared[${expression}] = ${expression}`,
      combineText`recurse(${expression})`,
      combineText`alert level > ${expression} for ${expression}, hysteresis: ${expression}`,
      combineText`if ${expression}\n${tie('statement')}\nelse\n${tie('statement')}\nend`,
      combineText`for item in ${expression}\n${tie('statement')}\nend`,
      combineText`for index in 1 to ${expression}\n${tie('statement')}\nend`,
    ),
  };
});

/** Each statement has a handler of its own, so that one error does not hide the others. */
const checkedScript = fc
  .array(combineText`every 15ms\n${statement}\nend`, { minLength: 1, maxLength: 20, size: 'max' })
  .map((handlers) => [PREAMBLE, ...handlers].join('\n'))
  .filter((source) => checkScript(source, 'S3').every(({ severity }) => severity !== 'error'));

test('a script that passes the checker cannot crash the VM', async () => {
  // With an error in the preamble, the filter of `checkedScript` would loop forever.
  expect(checkScript(PREAMBLE, 'S3')).toEqual([]);
  const property = fc.asyncProperty(checkedScript, async (source) => {
    const simulation = await startSimulation(source, { durationMs: 30 });
    simulation.script.stop();
    expect(simulation.events.filter(({ code }) => code === 'interpreter-error')).toEqual([]);
  });
  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});

test.each(Object.entries({ ...COMMANDS, ...PERIPHERALS }))(
  'the reference example of %s runs',
  async (_name, { example }) => {
    const simulation = await startSimulation(example, { durationMs: 10_000 });
    expect(simulation.getEvents('error')).toEqual([]);
  },
);
