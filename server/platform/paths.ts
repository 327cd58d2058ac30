import { fileURLToPath } from 'node:url';

/** This module and the built bundles in dist/ are both one directory below the server root. */
export function resolveServerPath(relativePath: string): string {
  return fileURLToPath(new URL(`../${relativePath}`, import.meta.url));
}
