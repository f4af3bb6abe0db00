export class MemoryStorage {
  files = new Map<string, Buffer>();
  /** What pickers have left in the cache, by URI. */
  outside = new Map<string, Buffer>();
  free = 1e12;

  private at(path, from = this.files) {
    if (!from.has(path)) throw new Error(`No file at ${path}`);
    return from.get(path);
  }

  pathsUnder = (folder) => [...this.files.keys()].filter((path) => path.startsWith(`${folder}/`));

  uri = (path) => `memory://${path}`;
  write = async (path, content) => void this.files.set(path, Buffer.from(content));
  read = async (path, start, end) => this.at(path).subarray(start, end);
  readText = async (path) => this.at(path).toString();
  size = async (path) => this.at(path).length;
  copy = async (from, to) => this.write(to, this.at(from));
  discard = async (uri) => void this.outside.delete(uri);
  remove = async (target) => [target, ...this.pathsUnder(target)].forEach((path) => this.files.delete(path));
  list = async (folder) => [
    ...new Set(this.pathsUnder(folder).map((path) => path.slice(folder.length + 1).split('/')[0])),
  ];
  freeBytes = async () => this.free;

  adopt = async (uri, path) => {
    await this.write(path, this.at(uri, this.outside));
    this.outside.delete(uri);
  };

  move = async (from, to) => {
    this.files.set(to, this.at(from));
    this.files.delete(from);
  };

  openWriter = async (path) => {
    await this.write(path, '');
    const bytesOf = (part) =>
      'base64' in part ? Buffer.from(part.base64, 'base64') : this.at(part.path).subarray(part.start, part.end);
    return {
      append: async (parts) => this.write(path, Buffer.concat([this.at(path), ...parts.map(bytesOf)])),
      close: async () => {},
    };
  };
}
