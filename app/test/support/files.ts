// expo-file-system in memory, with a disk that can fill up, fail to read, or stop dead as in a kill.

export const storage = {
  files: new Map(),
  documents: 'file:///first-install/Documents',
  full: false,
  unreadable: false,
  /** How many more changes the disk takes before the app is killed. */
  stepsLeft: Infinity,
  writes: 0,
};

export function resetStorage() {
  Object.assign(storage, { files: new Map(), full: false, unreadable: false, stepsLeft: Infinity, writes: 0 });
}

function step() {
  if (storage.stepsLeft-- <= 0) throw new Error('Killed');
}

const join = (parts) => parts.map((part) => part.uri ?? part).join('/');

class Item {
  constructor(...parts) {
    this.uri = join(parts);
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
}

export class File extends Item {
  get exists() {
    return storage.files.has(this.uri);
  }
  create({ overwrite = false } = {}) {
    if (this.exists && !overwrite) throw new Error('Exists');
    step();
    storage.files.set(this.uri, Buffer.alloc(0));
  }
  write(content) {
    const bytes = Buffer.from(content);
    step();
    storage.files.set(this.uri, bytes.subarray(0, bytes.length / 2));
    if (storage.full) throw new Error('No space left');
    step();
    storage.files.set(this.uri, bytes);
    storage.writes++;
  }
  async bytes() {
    if (storage.unreadable) throw new Error('Read failed');
    return new Uint8Array(storage.files.get(this.uri));
  }
  textSync() {
    return storage.files.get(this.uri).toString();
  }
  rename(name) {
    const uri = this.uri.replace(/[^/]+$/, name);
    if (storage.files.has(uri)) throw new Error('Exists');
    step();
    storage.files.set(uri, storage.files.get(this.uri));
    storage.files.delete(this.uri);
    this.uri = uri;
  }
  delete() {
    step();
    if (!storage.files.delete(this.uri)) throw new Error('No such file');
  }
  open() {
    const writeBytes = (bytes) => storage.files.set(this.uri, Buffer.concat([storage.files.get(this.uri), bytes]));
    return { writeBytes, close() {} };
  }
}

export class Directory extends Item {
  within() {
    return [...storage.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }
  get exists() {
    return this.within().length > 0;
  }
  list() {
    const names = this.within().map((uri) => uri.slice(this.uri.length + 1).split('/')[0]);
    return [...new Set(names)].map((name) => new Item(this, name));
  }
  delete() {
    step();
    for (const uri of this.within()) storage.files.delete(uri);
  }
}

export const Paths = {
  get document() {
    return new Directory(storage.documents);
  },
  cache: new Directory('file:///Caches'),
};
