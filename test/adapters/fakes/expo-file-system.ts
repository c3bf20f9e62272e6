import * as fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

// expo-file-system on the real disk. Like the module, it throws for a missing or an already existing entry.

export const FileMode = { ReadOnly: 'r', WriteOnly: 'r+' };
export const Paths = {};

class Entry {
  constructor(base, ...names) {
    this.filePath = path.join(base.filePath ?? fileURLToPath(base), ...names);
    this.uri = pathToFileURL(this.filePath).href;
    this.name = path.basename(this.filePath);
  }
  get exists() {
    return fs.existsSync(this.filePath);
  }
  delete() {
    fs.rmSync(this.filePath, { recursive: true });
  }
}

export class Directory extends Entry {
  list() {
    return fs.readdirSync(this.filePath).map((name) => new File(this, name));
  }
}

export class File extends Entry {
  get size() {
    return fs.statSync(this.filePath).size;
  }
  create({ intermediates = false, overwrite = false } = {}) {
    if (intermediates) fs.mkdirSync(path.dirname(this.filePath), { recursive: true });
    fs.writeFileSync(this.filePath, '', { flag: overwrite ? 'w' : 'wx' });
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.filePath));
  }
  open(mode) {
    const descriptor = fs.openSync(this.filePath, mode);
    return {
      offset: 0,
      close: () => fs.closeSync(descriptor),
      writeBytes: async (bytes) => void fs.writeSync(descriptor, bytes),
      async readBytes(length) {
        // The native read runs later, at whatever the offset is by then.
        await Promise.resolve();
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, this.offset));
      },
    };
  }
}

/** Puts the app's sandbox into `directory`. */
export function mountSandbox(directory) {
  Paths.cache = new Directory(pathToFileURL(directory).href, 'cache');
  Paths.document = new Directory(pathToFileURL(directory).href, 'document');
}

/** Writes a file as another native module would, and returns its URI. */
export function writeCacheFile(relativePath, content) {
  const file = new File(Paths.cache, relativePath);
  file.create({ intermediates: true });
  fs.writeFileSync(file.filePath, content);
  return file.uri;
}
