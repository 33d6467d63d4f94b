import { strFromU8 } from 'fflate';

import type { IncomingFile } from '../ports';

const CHUNK_BYTES = 512 * 1024;
const UTF8_BYTE_ORDER_MARK = /^\xef\xbb\xbf/;

export class LineTooLongError extends Error {
  override readonly name = 'LineTooLongError';
}

/** Reads an ASCII file a line at a time, so that its size does not matter. Blank lines are skipped. */
export class LineReader {
  private offset = 0;
  private buffered = '';

  constructor(private readonly file: IncomingFile) {}

  get fractionRead(): number {
    return (this.offset - this.buffered.length) / this.file.size;
  }

  /** Null at the end of the file. */
  async next(maxLength: number): Promise<string | null> {
    let searchFrom = 0;
    for (;;) {
      const end = this.buffered.indexOf('\n', searchFrom);
      if (end >= 0) {
        const line = this.buffered.slice(0, end).trim();
        this.buffered = this.buffered.slice(end).trimStart();
        if (line) return line;
        searchFrom = 0;
      } else if (this.buffered.length > maxLength) {
        throw new LineTooLongError();
      } else if (this.offset < this.file.size) {
        searchFrom = this.buffered.length;
        await this.readChunk();
      } else {
        const last = this.buffered.trim();
        this.buffered = '';
        return last || null;
      }
    }
  }

  private async readChunk(): Promise<void> {
    const length = Math.min(CHUNK_BYTES, this.file.size - this.offset);
    const chunk = strFromU8(await this.file.read(this.offset, length), true);
    this.buffered += this.offset === 0 ? chunk.replace(UTF8_BYTE_ORDER_MARK, '') : chunk;
    this.offset += length;
  }
}
