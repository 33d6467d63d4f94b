import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileExchange } from '@/core/ports';

export const files: FileExchange = {
  create(name, mimeType) {
    // The receiving app may read the file after the sheet has closed, so it is kept until the next export.
    const folder = new Directory(Paths.cache, 'exports');
    if (folder.exists) folder.delete();
    const file = new File(folder, name);
    file.create({ intermediates: true });
    return {
      write: (chunk) => file.write(chunk, { append: true }),
      send: () => shareAsync(file.uri, { mimeType }),
    };
  },

  async pick() {
    // Any type: mail and messaging apps often change a file's type.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (!assets?.[0]) return null;
    const copy = new File(assets[0].uri);
    const handle = copy.open(FileMode.ReadOnly);
    return {
      size: copy.size,
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close() {
        handle.close();
        copy.delete();
      },
    };
  },
};
