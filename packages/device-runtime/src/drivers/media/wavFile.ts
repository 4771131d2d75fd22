import { type DriverErrorCode, RuntimeError } from '@tinwire/language/board';
import type { FileSystem } from '../../hardware/system';
import { toDataView } from '../buses/bytes';
import type { AudioFormat, Sound } from './sound';

const LITTLE_ENDIAN = true;
const RIFF_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
const MAX_CHUNK_COUNT = 32;

const PCM_FORMAT = 0x0001;
const PCM_FORMAT_BYTES = 16;
/** Its sub-format, at byte 24, starts with the real format tag. */
const EXTENSIBLE_FORMAT = 0xfffe;
const EXTENSIBLE_FORMAT_BYTES = 26;

const MIN_SAMPLE_RATE_HZ = 8000;
const MAX_SAMPLE_RATE_HZ = 48_000;
const READ_SAMPLE_COUNT = 1024;

interface Chunk {
  offset: number;
  byteCount: number;
}

function readTag(bytes: Uint8Array, offset: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + 4));
}

function findChunk(files: FileSystem, path: string, tag: string): Chunk | null {
  const fileSize = files.getSize(path) ?? 0;
  let offset = RIFF_HEADER_BYTES + CHUNK_HEADER_BYTES;
  for (let index = 0; index < MAX_CHUNK_COUNT && offset <= fileSize; index++) {
    const header = files.read(path, offset - CHUNK_HEADER_BYTES, CHUNK_HEADER_BYTES);
    // A recorder that streams its output writes a size beyond the end of the file.
    const byteCount = Math.min(toDataView(header).getUint32(4, LITTLE_ENDIAN), fileSize - offset);
    if (readTag(header, 0) === tag) return { offset, byteCount };
    offset += byteCount + (byteCount % 2) + CHUNK_HEADER_BYTES;
  }
  return null;
}

function parseFormat(view: DataView): (AudioFormat & { bytesPerSample: number }) | null {
  if (view.byteLength < PCM_FORMAT_BYTES) return null;
  const isExtensible =
    view.getUint16(0, LITTLE_ENDIAN) === EXTENSIBLE_FORMAT &&
    view.byteLength >= EXTENSIBLE_FORMAT_BYTES;
  const channelCount = view.getUint16(2, LITTLE_ENDIAN);
  const sampleRateHz = view.getUint32(4, LITTLE_ENDIAN);
  const bytesPerSample = view.getUint16(14, LITTLE_ENDIAN) / 8;
  const isSupported =
    view.getUint16(isExtensible ? 24 : 0, LITTLE_ENDIAN) === PCM_FORMAT &&
    [1, 2].includes(channelCount) &&
    [1, 2].includes(bytesPerSample) &&
    sampleRateHz >= MIN_SAMPLE_RATE_HZ &&
    sampleRateHz <= MAX_SAMPLE_RATE_HZ;
  return isSupported ? { sampleRateHz, channelCount, bytesPerSample } : null;
}

/** 8-bit samples are unsigned. 16-bit ones are little-endian, as every supported chip is. */
function decodeSamples(bytes: Uint8Array, bytesPerSample: number): Int16Array {
  if (bytesPerSample === 1) return new Int16Array(bytes).map((sample) => (sample - 0x80) << 8);
  return new Int16Array(new Uint8Array(bytes).buffer);
}

/** Opens a PCM WAV file for reading in pieces, since a sound is larger than the script heap. */
export function openWavFile(files: FileSystem, path: string): Sound {
  const header = files.read(path, 0, RIFF_HEADER_BYTES);
  const isWav = readTag(header, 0) === 'RIFF' && readTag(header, 8) === 'WAVE';
  const formatChunk = isWav && findChunk(files, path, 'fmt ');
  const dataChunk = isWav && findChunk(files, path, 'data');
  const format =
    formatChunk &&
    parseFormat(toDataView(files.read(path, formatChunk.offset, EXTENSIBLE_FORMAT_BYTES)));
  if (!format || !dataChunk) throw new RuntimeError<DriverErrorCode>('unsupported-audio', { path });

  const { sampleRateHz, channelCount, bytesPerSample } = format;
  const sampleCount =
    Math.floor(dataChunk.byteCount / bytesPerSample / channelCount) * channelCount;
  return {
    sampleRateHz,
    channelCount,
    readSamples(offset) {
      const byteCount = Math.min(READ_SAMPLE_COUNT, sampleCount - offset) * bytesPerSample;
      const bytes = files.read(path, dataChunk.offset + offset * bytesPerSample, byteCount);
      return bytes.length === byteCount ? decodeSamples(bytes, bytesPerSample) : new Int16Array(0);
    },
  };
}
