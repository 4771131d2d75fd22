import type { Driver, DriverOptions } from '../driver';
import type { DriverContext } from '../driverContext';

const INITIAL_FREQUENCY_HZ = 440;
const SQUARE_WAVE_DUTY = 0.5;

export function createBuzzer(
  options: DriverOptions<'buzzer'>,
  context: DriverContext,
): Driver<'buzzer'> {
  const silentDuty = Number(options.inverted);
  const output = context.addResource(
    context.io.openPwmOutput({
      pin: options.pin,
      frequencyHz: INITIAL_FREQUENCY_HZ,
      initialDuty: silentDuty,
    }),
  );
  let latestToneId = 0;

  const turnOff = () => output.write(silentDuty);

  async function playTone(frequencyHz: number, durationMs: number): Promise<void> {
    const toneId = ++latestToneId;
    output.setFrequency(Math.round(frequencyHz));
    output.write(SQUARE_WAVE_DUTY);
    await context.sleep(durationMs);
    if (toneId === latestToneId) turnOff();
  }

  return { methods: { play_tone: playTone, turn_off: turnOff }, enterSafeState: turnOff };
}
