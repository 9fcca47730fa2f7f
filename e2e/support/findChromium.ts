import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const executableNames = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH, or else the first Chromium on PATH. */
export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    executableNames
      .flatMap((name) => directories.map((directory) => join(directory, name)))
      .find((path) => existsSync(path));
  if (!executablePath) {
    throw new Error(`None of ${executableNames.join(', ')} is on PATH. Set CHROMIUM_PATH.`);
  }
  return executablePath;
}
