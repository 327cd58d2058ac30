import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';

export const DEV_SUPPORT_EMAIL = 'support@renolark.test';

interface ExpoOptions {
  port: number;
  apiUrl: string;
  devPageUrl: string;
  isLan: boolean;
}

export function startExpo({ port, apiUrl, devPageUrl, isLan }: ExpoOptions): ChildProcess {
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(
    process.execPath,
    [cliPath, 'start', '--port', String(port), isLan ? '--lan' : '--localhost'],
    {
      // NativeWind resolves its configuration from the working directory, which must be dev/.
      cwd: new URL('..', import.meta.url),
      env: {
        EXPO_PUBLIC_SUPPORT_EMAIL: DEV_SUPPORT_EMAIL,
        ...process.env,
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_URL: apiUrl,
        EXPO_PUBLIC_DEV_PAGE_URL: devPageUrl,
      },
      stdio: 'inherit',
    },
  );
}
