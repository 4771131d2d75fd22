import { type DriverErrorCode, RuntimeError } from '@tinwire/language/board';
import type { FileSystem } from '../../hardware/system';
import { LITTLE_ENDIAN, toDataView } from '../buses/bytes';
import type { AudioFormat, Sound } from './sound';

const RIFF_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
const MAX_CHUNK_COUNT = 32;

const PCM_FORMAT = 0x0001;
const PCM_FORMAT_BYTES = 16;
/** Its sub-format starts with the real format tag. */
const EXTENSIBLE_FORMAT = 0xfffe;
const EXTENSIBLE_FORMAT_BYTES = 26;
const FORMAT_OFFSETS = { tag: 0, channelCount: 2, sampleRate: 4, bitsPerSample: 14, subFormat: 24 };

const MIN_SAMPLE_RATE_HZ = 8000;
const MAX_SAMPLE_RATE_HZ = 48_000;
const READ_SAMPLE_COUNT = 1024;

interface WavFormat extends AudioFormat {
  bytesPerSample: number;
}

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

function readFormatTag(view: DataView): number {
  const tag = view.getUint16(FORMAT_OFFSETS.tag, LITTLE_ENDIAN);
  const isExtensible = tag === EXTENSIBLE_FORMAT && view.byteLength >= EXTENSIBLE_FORMAT_BYTES;
  return isExtensible ? view.getUint16(FORMAT_OFFSETS.subFormat, LITTLE_ENDIAN) : tag;
}

function parseFormat(view: DataView): WavFormat | null {
  if (view.byteLength < PCM_FORMAT_BYTES) return null;
  const channelCount = view.getUint16(FORMAT_OFFSETS.channelCount, LITTLE_ENDIAN);
  const sampleRateHz = view.getUint32(FORMAT_OFFSETS.sampleRate, LITTLE_ENDIAN);
  const bytesPerSample = view.getUint16(FORMAT_OFFSETS.bitsPerSample, LITTLE_ENDIAN) / 8;
  const isSupported =
    readFormatTag(view) === PCM_FORMAT &&
    [1, 2].includes(channelCount) &&
    [1, 2].includes(bytesPerSample) &&
    sampleRateHz >= MIN_SAMPLE_RATE_HZ &&
    sampleRateHz <= MAX_SAMPLE_RATE_HZ;
  return isSupported ? { sampleRateHz, channelCount, bytesPerSample } : null;
}

/** Returns null for a file that is not a WAV file, or whose format cannot be played. */
function readFormat(files: FileSystem, path: string): WavFormat | null {
  const header = files.read(path, 0, RIFF_HEADER_BYTES);
  if (readTag(header, 0) !== 'RIFF' || readTag(header, CHUNK_HEADER_BYTES) !== 'WAVE') return null;
  const chunk = findChunk(files, path, 'fmt ');
  return chunk && parseFormat(toDataView(files.read(path, chunk.offset, EXTENSIBLE_FORMAT_BYTES)));
}

/** 8-bit samples are unsigned. 16-bit ones are little-endian, as every supported chip is. */
function decodeSamples(bytes: Uint8Array, bytesPerSample: number): Int16Array {
  if (bytesPerSample === 1) return new Int16Array(bytes).map((sample) => (sample - 0x80) << 8);
  return new Int16Array(new Uint8Array(bytes).buffer);
}

/** Opens a PCM WAV file for reading in pieces, since a sound is larger than the script heap. */
export function openWavFile(files: FileSystem, path: string): Sound {
  const format = readFormat(files, path);
  const dataChunk = findChunk(files, path, 'data');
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
