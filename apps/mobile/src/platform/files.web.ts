import { getDocumentAsync } from 'expo-document-picker';

import type { FileExchange } from '@/core/ports';

/** Browsers may ask the user before they start to read a download. */
const DOWNLOAD_GRACE_MILLISECONDS = 10 * 60_000;

export const files: FileExchange = {
  create(name, mimeType) {
    // A browser can move blobs to disk, so a large backup need not fit in memory.
    const parts: Blob[] = [];
    return {
      write(chunk) {
        parts.push(new Blob([chunk as Uint8Array<ArrayBuffer>]));
      },
      async send() {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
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
