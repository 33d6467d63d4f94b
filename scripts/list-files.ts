import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

/** The path of every file under a folder, in a stable order. */
export async function listFiles(folder: string, skippedFolders: readonly string[] = []): Promise<string[]> {
  const entries = await readdir(folder, { withFileTypes: true });
  const files = await Promise.all(
    entries.map((entry) => {
      const path = join(folder, entry.name);
      if (!entry.isDirectory()) return [path];
      return skippedFolders.includes(entry.name) ? [] : listFiles(path, skippedFolders);
    }),
  );
  return files.flat().sort();
}
