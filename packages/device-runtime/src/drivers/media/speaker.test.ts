import { wireI2cPeripherals } from '@tinwire/simulator';
import { describe, expect, test } from 'vitest';

function wireSpeaker(options = '') {
  const bench = wireI2cPeripherals(
    `sound = speaker(bclk: 5, lrclk: 6, dout: 7, volume: 100${options})`,
  );
  const output = { samples: [], format: null };
  const receiveSamples = (samples, format) => {
    output.samples.push(...samples);
    output.format = format;
  };
  bench.io.attachPart('amplifier', { kind: 'i2s', pin: 7, receiveSamples });
  return { bench, output };
}

function createChunk(tag, body) {
  const size = Buffer.from(Uint32Array.of(body.length).buffer);
  return Buffer.concat([Buffer.from(tag), size, body, Buffer.alloc(body.length % 2)]);
}

function createWav(
  samples,
  { formatTag = 1, channelCount = 1, sampleRateHz = 8000, extraChunks = [] } = {},
) {
  const format = Buffer.alloc(16);
  format.writeUInt16LE(formatTag, 0);
  format.writeUInt16LE(channelCount, 2);
  format.writeUInt32LE(sampleRateHz, 4);
  format.writeUInt16LE(samples.BYTES_PER_ELEMENT * 8, 14);
  const data = createChunk('data', Buffer.from(samples.buffer));
  const parts = [Buffer.from('WAVE'), createChunk('fmt ', format), ...extraChunks, data];
  return createChunk('RIFF', Buffer.concat(parts));
}

async function playFile(bytes) {
  const { bench, output } = wireSpeaker();
  bench.files.write('chime.wav', bytes);
  await bench.runLine('sound.play_file("chime.wav")');
  return output;
}

describe('a tone', () => {
  test('has its frequency', async () => {
    const { bench, output } = wireSpeaker();
    await bench.runLine('sound.play_tone(440, 500ms)');
    const { samples } = output;
    expect(samples.filter((sample, index) => sample < 0 && samples[index - 1] >= 0)).toHaveLength(
      220,
    );
  });

  test('suspends its task until it has been played', async () => {
    const { bench } = wireSpeaker();
    await bench.runLine('sound.play_tone(440, 500ms)');
    expect(bench.clock.getUptimeMs()).toBeCloseTo(500, -1);
  });

  test('has a quarter of the amplitude at half the volume', async () => {
    const { bench, output } = wireSpeaker();
    await bench.runLine('sound.set_volume(50)\nsound.play_tone(440)');
    expect(Math.max(...output.samples) / 0x7fff).toBeCloseTo(0.25);
  });

  test('ends on Stop', async () => {
    const { bench, output } = wireSpeaker();
    void bench.script.evaluateLine('sound.play_tone(440, 10s)');
    await bench.advanceBy(1000);
    bench.script.stop();
    await bench.advanceBy(5000);
    expect(output.samples.length / output.format.sampleRateHz).toBeCloseTo(1, 0);
  });

  test('enables the amplifier only while it is needed', async () => {
    const { bench } = wireSpeaker(', amplifier: 4');
    await bench.runLine('sound.play_tone(440)\nsound.play_tone(880)');
    await bench.advanceBy(3000);
    expect(bench.getEvents('pin').map(({ level }) => level)).toEqual([0, 1, 0]);
  });
});

describe('a WAV file', () => {
  test('longer than the output buffer plays every sample once', async () => {
    const samples = Int16Array.from({ length: 5000 }, (_, index) => index - 2500);
    expect((await playFile(createWav(samples))).samples).toEqual([...samples]);
  });

  test('sets the sample rate and the channels', async () => {
    const format = { channelCount: 2, sampleRateHz: 44_100 };
    expect((await playFile(createWav(Int16Array.of(1, 2), format))).format).toMatchObject(format);
  });

  test('with 8 bits has unsigned samples', async () => {
    expect((await playFile(createWav(Uint8Array.of(0, 128, 255)))).samples).toEqual([
      -32768, 0, 32512,
    ]);
  });

  test('may have metadata of an odd length before its data', async () => {
    const extraChunks = [createChunk('LIST', Buffer.from('odd'))];
    expect((await playFile(createWav(Int16Array.of(7), { extraChunks }))).samples).toEqual([7]);
  });

  test('that is cut short plays its whole samples', async () => {
    expect((await playFile(createWav(Int16Array.of(1, 2, 3)).subarray(0, -1))).samples).toEqual([
      1, 2,
    ]);
  });

  test.each([
    ['is an MP3', Buffer.from('ID3\x04 and more bytes of a tag')],
    ['is empty', Buffer.alloc(0)],
    ['holds floats', createWav(Float32Array.of(0.5), { formatTag: 3 })],
    ['has 96 kHz', createWav(Int16Array.of(1), { sampleRateHz: 96_000 })],
  ])('that %s is refused', async (_problem, bytes) => {
    await expect(playFile(bytes)).rejects.toThrow('unsupported-audio');
  });

  test('that is missing is an error', async () => {
    const { bench } = wireSpeaker();
    await expect(bench.runLine('sound.play_file("chime.wav")')).rejects.toThrow('file-not-found');
  });
});

describe('an ES8311 codec', () => {
  async function getWrittenRegisters(options = '') {
    const { bench } = wireSpeaker(`, bus: bus${options}`);
    const writes = bench.attachI2cPart('sound', 0x18);
    await bench.runLine('sound.play_tone(440)');
    return Object.fromEntries(writes);
  }

  test('is powered on for 16-bit I2S', async () => {
    expect(await getWrittenRegisters()).toMatchObject({ 0x00: 0x80, 0x09: 0x0c });
  });

  test.each([
    ['MCLK', ', mclk: 4', { 0x01: 0x3f, 0x02: 0x00 }],
    ['the bit clock times 8', '', { 0x01: 0xbf, 0x02: 0x18 }],
  ])('runs from %s', async (_source, options, clockRegisters) => {
    expect(await getWrittenRegisters(options)).toMatchObject(clockRegisters);
  });

  test('that is missing is an error', async () => {
    const { bench } = wireSpeaker(', bus: bus');
    bench.io.setConnected('sound', false);
    await expect(bench.runLine('sound.play_tone(440)')).rejects.toThrow('i2c-part-missing');
  });
});
