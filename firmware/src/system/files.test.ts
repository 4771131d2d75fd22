import Modules from 'modules';
import { beforeEach, expect, test, vi } from 'vitest';
import { mountFileSystem } from './files';

vi.mock('modules', () => ({ default: { importNow: vi.fn() } }));
vi.hoisted(() => vi.stubGlobal('native', () => vi.fn()));

const MAX_FILE_BYTES = 16;

/** As on esp_littlefs, mode 'w' commits an empty file, and written bytes are committed by `flush`. */
class FakeDirectory {
  contents = new Map();

  openFile({ path, mode }) {
    if (mode === 'w') this.contents.set(path, Buffer.alloc(0));
    let content = this.contents.get(path);
    return {
      read: (bytes, position) => content.copy(bytes, 0, position),
      write(bytes, position) {
        if (position + bytes.length > MAX_FILE_BYTES) throw new Error('No space left on device');
        content = Buffer.concat([content.subarray(0, position), bytes]);
      },
      flush: () => this.contents.set(path, content),
      close() {},
    };
  }

  status(path) {
    return { size: this.contents.get(path)?.length };
  }

  scan() {
    return this.contents.keys();
  }

  move(path, newPath) {
    this.contents.set(newPath, this.contents.get(path));
    this.contents.delete(path);
  }

  delete(path) {
    return this.contents.delete(path);
  }
}

let files;
beforeEach(() => {
  Modules.importNow.mockReturnValue(new FakeDirectory());
  files = mountFileSystem();
  files.write('log.txt', Buffer.from('old'));
});

function readText(path) {
  return Buffer.from(files.read(path)).toString();
}

function failWrite(path) {
  expect(() => files.write(path, Buffer.alloc(MAX_FILE_BYTES + 1))).toThrow(
    expect.objectContaining({ code: 'disk-full' }),
  );
}

test('replaces the content of a file', () => {
  files.write('log.txt', Buffer.from('new'));
  expect(readText('log.txt')).toBe('new');
});

test('appends to the content of a file', () => {
  files.append('log.txt', Buffer.from('er'));
  expect(readText('log.txt')).toBe('older');
});

test('keeps the previous content when a write fails', () => {
  failWrite('log.txt');
  expect(readText('log.txt')).toBe('old');
});

test('creates no file when a write fails', () => {
  failWrite('other.txt');
  expect(files.listPaths()).toEqual(['log.txt']);
});
