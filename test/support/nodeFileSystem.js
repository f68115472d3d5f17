// The part of expo-file-system that attachments use, on Node's file system.
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { extname, join } from 'node:path';

const rootPath = fs.mkdtempSync(join(tmpdir(), 'fourmost-'));

export const Paths = { cache: rootPath, document: rootPath };

class Entry {
  constructor(...segments) {
    this.uri = join(...segments.map((segment) => segment.uri ?? segment));
  }

  get exists() {
    return fs.existsSync(this.uri);
  }

  delete() {
    fs.rmSync(this.uri, { recursive: true });
  }
}

export class File extends Entry {
  get extension() {
    return extname(this.uri);
  }

  write(content) {
    fs.writeFileSync(this.uri, content);
  }

  async bytes() {
    return fs.readFileSync(this.uri);
  }

  async json() {
    return JSON.parse(await this.bytes());
  }

  async copy(destination, { overwrite = false } = {}) {
    fs.copyFileSync(this.uri, destination.uri, overwrite ? 0 : fs.constants.COPYFILE_EXCL);
  }

  async move(destination, options) {
    await this.copy(destination, options);
    this.delete();
  }

  async upload(url, { httpMethod, onProgress, signal }) {
    const body = await this.bytes();
    const { status } = await fetch(url, { method: httpMethod, body, signal });
    onProgress({ bytesSent: body.length, totalBytes: body.length });
    return { status };
  }
}

export class Directory extends Entry {
  create({ intermediates = false, idempotent = false } = {}) {
    if (!idempotent || !this.exists) fs.mkdirSync(this.uri, { recursive: intermediates });
  }

  list() {
    return fs.readdirSync(this.uri).map((name) => new File(this, name));
  }
}
