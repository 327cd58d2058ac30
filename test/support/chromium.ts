import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

function findChromium() {
  const candidates = ['chromium', 'chromium-browser'].flatMap((name) =>
    process.env.PATH.split(delimiter).map((directory) => join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('chromium is not on PATH: install it, or set CHROMIUM_PATH');
  return executablePath;
}

export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-quic',
    '--disable-gpu',
    '--use-fake-device-for-media-stream',
  ],
};
