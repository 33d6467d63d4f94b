import { getDocumentAsync } from 'expo-document-picker';

import type { FileExchange } from '@/core/ports';

/** Browsers may ask the user before they start to read a download. */
const DOWNLOAD_GRACE_MILLISECONDS = 10 * 60_000;
/** Each new blob is a call to another process, which a line of a backup is too small to be worth. */
const BLOB_BYTES = 2 * 1024 ** 2;

export const files: FileExchange = {
  create(name, mimeType) {
    // A browser can move blobs to disk, so a large backup need not fit in memory.
    const blobs: Blob[] = [];
    let chunks: Uint8Array<ArrayBuffer>[] = [];
    let chunkBytes = 0;
    return {
      write(chunk) {
        chunks.push(chunk as Uint8Array<ArrayBuffer>);
        chunkBytes += chunk.length;
        if (chunkBytes < BLOB_BYTES) return;
        blobs.push(new Blob(chunks));
        chunks = [];
        chunkBytes = 0;
      },
      async send() {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob([...blobs, ...chunks], { type: mimeType }));
        link.download = name;
        link.click();
        setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MILLISECONDS);
      },
    };
  },

  async pick() {
    const { assets } = await getDocumentAsync({ base64: false });
    if (!assets?.[0]?.file) return null;
    const { file, uri } = assets[0];
    return {
      size: file.size,
      read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      close: () => URL.revokeObjectURL(uri),
    };
  },
};
