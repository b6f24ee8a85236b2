// Synchronous, like the library: creating or moving onto something that exists throws, as does deleting nothing.
import { posix } from 'node:path';

/** By URI. A folder's content is null. */
export const disk = new Map<string, Buffer | null>();

const CACHE = 'file:///cache';

class Place {
  uri: string;
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
  get name() {
    return posix.basename(this.uri);
  }
  get exists() {
    return this.uri === CACHE || disk.has(this.uri);
  }
  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const uri of disk.keys()) if (uri === this.uri || uri.startsWith(`${this.uri}/`)) disk.delete(uri);
  }
  put(content, replace) {
    if (this.exists && !replace) throw new Error(`${this.uri} already exists`);
    if (!new Place(posix.dirname(this.uri)).exists)
      throw new Error(`The folder of ${this.uri} does not exist`);
    disk.set(this.uri, content);
  }
}

export class Directory extends Place {
  create({ idempotent = false } = {}) {
    this.put(null, idempotent);
  }
}

export class File extends Place {
  create({ overwrite = false } = {}) {
    this.put(Buffer.alloc(0), overwrite);
  }
  write(content) {
    this.put(Buffer.from(content), true);
  }
  async text() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return disk.get(this.uri).toString();
  }
  get size() {
    return disk.get(this.uri)?.length ?? 0;
  }
  async bytes() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return new Uint8Array(disk.get(this.uri));
  }
  move(target) {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    target.put(disk.get(this.uri), false);
    this.delete();
    this.uri = target.uri;
  }
}

export const Paths = { cache: new Directory(CACHE) };
