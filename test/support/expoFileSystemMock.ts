/** An in-memory expo-file-system that throws where the native module does. */
const files = new Map();
const directories = new Set(['file:///documents', 'file:///cache']);

const joinUri = (parts) => parts.map((part) => part.uri ?? part).join('/');

function assertExists(item) {
  if (!item.exists) {
    throw new Error(`uri "${item.uri}" does not exist`);
  }
}

export class Directory {
  constructor(...parts) {
    this.uri = joinUri(parts);
  }

  get exists() {
    return directories.has(this.uri);
  }

  create() {
    directories.add(this.uri);
  }

  delete() {
    assertExists(this);
    for (const collection of [files, directories]) {
      [...collection.keys()]
        .filter((uri) => uri.startsWith(this.uri))
        .forEach((uri) => collection.delete(uri));
    }
  }
}

export class File {
  constructor(...parts) {
    this.uri = joinUri(parts);
    this.parentDirectory = new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }

  get exists() {
    return files.has(this.uri);
  }

  get size() {
    return files.get(this.uri).length;
  }

  create() {
    this.write('');
  }

  write(content, { encoding } = {}) {
    assertExists(this.parentDirectory);
    files.set(this.uri, Buffer.from(content, encoding));
  }

  async base64() {
    return files.get(this.uri).toString('base64');
  }

  open(mode) {
    assertExists(this);
    let offset = mode === FileMode.Append ? this.size : 0;
    return {
      readBytes: (length) => {
        offset += length;
        return new Uint8Array(files.get(this.uri).subarray(offset - length, offset));
      },
      writeBytes: (bytes) =>
        this.write(Buffer.concat([files.get(this.uri).subarray(0, offset), bytes])),
      close: () => {},
    };
  }

  async copy(destination) {
    destination.write(files.get(this.uri));
  }

  async move(destination) {
    await this.copy(destination);
    this.delete();
  }

  delete() {
    assertExists(this);
    files.delete(this.uri);
  }
}

export const FileMode = { ReadOnly: 'r', Append: 'wa' };
export const Paths = {
  document: new Directory('file:///documents'),
  cache: new Directory('file:///cache'),
  availableDiskSpace: 2 ** 30,
};
