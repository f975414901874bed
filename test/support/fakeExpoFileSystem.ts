// The part of expo-file-system that the adapters use, in memory.

export const storedFiles = new Map<string, Uint8Array>();

export const Paths = { cache: 'cache' };

export class File {
  uri: string;

  constructor(...pathParts: string[]) {
    this.uri = pathParts.join('/');
  }

  get size() {
    return storedFiles.get(this.uri).length;
  }

  create() {
    this.write(new Uint8Array());
  }

  write(bytes: Uint8Array) {
    storedFiles.set(this.uri, bytes);
  }

  async bytes() {
    return storedFiles.get(this.uri);
  }

  async move(destination: File) {
    destination.write(await this.bytes());
    this.delete();
  }

  delete() {
    storedFiles.delete(this.uri);
  }
}

export class Directory {
  static pickDirectoryAsync = jest.fn();
  uri: string;

  constructor(...pathParts: string[]) {
    this.uri = pathParts.join('/');
  }

  get exists() {
    return this.listUris().length > 0;
  }

  createFile(name: string) {
    return new File(this.uri, name);
  }

  delete() {
    this.listUris().forEach((uri) => storedFiles.delete(uri));
  }

  private listUris() {
    return [...storedFiles.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }
}
