import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { DEV_SUPPORT_EMAIL } from '../../dev/server/expo-process';

export const WEB_BUILD_DIRECTORY = fileURLToPath(new URL('../../dev/dist', import.meta.url));

/** Global setup: exports the dev entry for the web. Its URLs are placeholders that the web server replaces. */
export default async function buildWebApp() {
  if (process.env.SKIP_WEB_BUILD) return;
  await promisify(execFile)('npm', ['run', 'export', '-w', 'dev', '--', '--platform', 'web', '--no-minify'], {
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'API_URL_PLACEHOLDER',
      EXPO_PUBLIC_DEV_PAGE_URL: 'DEV_PAGE_URL_PLACEHOLDER',
      EXPO_PUBLIC_SUPPORT_EMAIL: DEV_SUPPORT_EMAIL,
    },
  });
}
