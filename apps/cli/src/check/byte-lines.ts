const NEWLINE = 0x0a;

/** Yields the lines that each chunk completes. A line over `maxBytes` is dropped as it arrives, and comes as null. */
export async function* byteLines(input: AsyncIterable<Buffer>, maxBytes: number): AsyncGenerator<(Buffer | null)[]> {
  let parts: Buffer[] = [];
  let length = 0;

  function append(part: Buffer): void {
    length += part.length;
    if (length <= maxBytes) parts.push(part);
  }

  function takeLine(): Buffer | null {
    const line = length <= maxBytes ? Buffer.concat(parts) : null;
    parts = [];
    length = 0;
    return line;
  }

  for await (const chunk of input) {
    const lines: (Buffer | null)[] = [];
    let start = 0;
    for (let end = chunk.indexOf(NEWLINE); end !== -1; end = chunk.indexOf(NEWLINE, start)) {
      append(chunk.subarray(start, end));
      lines.push(takeLine());
      start = end + 1;
    }
    append(chunk.subarray(start));
    yield lines;
  }
  if (length > 0) yield [takeLine()];
}
