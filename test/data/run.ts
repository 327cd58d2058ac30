import { resolve } from 'node:path';
import { startVitest } from 'vitest/node';

const [dataDirectory, ...fileFilters] = process.argv.slice(2);
if (!dataDirectory) throw new Error('usage: npm run test:data -- <data directory> [test file filter]');

process.env.DATA_DIRECTORY = resolve(dataDirectory);
await startVitest('test', fileFilters, { run: true, include: ['test/data/*.test.ts'] });
