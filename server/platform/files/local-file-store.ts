import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { FileStore } from './file-store';

export function createLocalFileStore(directory: string): FileStore {
  const getTemporaryPath = (key: string): string => join(directory, `${key}.tmp`);
  return {
    async put(key, contents) {
      await mkdir(directory, { recursive: true, mode: 0o700 });
      await writeFile(getTemporaryPath(key), contents, { flush: true, mode: 0o600 });
      await rename(getTemporaryPath(key), join(directory, key));
    },
    async get(key) {
      try {
        return await readFile(join(directory, key));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },
    async delete(key) {
      await rm(getTemporaryPath(key), { force: true });
      await rm(join(directory, key), { force: true });
    },
  };
}
