import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

const MAX_WEB_GZIP_BYTES = 1_200_000;
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|bench|server)\//;
const PRODUCTION_SERVICES_SOURCE = '/services/platform/index.ts';

const outputDirectory = mkdtempSync(join(tmpdir(), 'renolark-bundles-'));
process.on('exit', () => rmSync(outputDirectory, { recursive: true }));

function readBundleFiles(platform: string, extension: string): Buffer[] {
  const directory = join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => readFileSync(join(directory, fileName)));
}

// Hermes bytecode is skipped because its compiler has no Linux Arm build.
execFileSync('npx', ['expo', 'export', '--source-maps', '--no-bytecode', '--output-dir', outputDirectory], {
  env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
});

for (const platform of ['ios', 'android', 'web']) {
  const sources = readBundleFiles(platform, '.map').flatMap(
    (map): string[] => JSON.parse(String(map)).sources,
  );
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`${platform} bundle contains ${forbiddenSources.join(', ')}`);
  if (!sources.includes(PRODUCTION_SERVICES_SOURCE))
    throw new Error(`${platform} bundle lacks ${PRODUCTION_SERVICES_SOURCE}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/, bench/ or server/`);
}

const webGzipBytes = readBundleFiles('web', '.js').reduce((sum, script) => sum + gzipSync(script).length, 0);
console.log(`web: ${webGzipBytes} bytes of gzipped JavaScript`);
if (webGzipBytes > MAX_WEB_GZIP_BYTES) throw new Error(`web bundle exceeds ${MAX_WEB_GZIP_BYTES} bytes`);
