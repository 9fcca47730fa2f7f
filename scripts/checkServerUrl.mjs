// Gradle and Xcode run this before a release build.
import { readFileSync } from 'node:fs';

const { serverUrl } = JSON.parse(readFileSync(new URL('../app.json', import.meta.url), 'utf8'));

if (!serverUrl.startsWith('https://')) {
  console.error(`error: A release needs an https serverUrl in app.json, got "${serverUrl}".`);
  process.exit(1);
}
