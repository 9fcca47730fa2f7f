// Runs every step of a phone release that needs no phone SDK. The output is in build/bundle.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const outputDirectory = 'build/bundle';
const platforms = ['android', 'ios'];
const maxBytecodeSize = 7_000_000;
const forbiddenSource = /^(dev|e2e|test)\/|node_modules\/(react-native-web|react-dom)\//;
const hermesReleaseFlags = ['-O', '-output-source-map'];
const hermesDirectories = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };
const hermesCompiler = `node_modules/hermes-compiler/hermesc/${hermesDirectories[process.platform]}/hermesc`;

function runCommand(command, commandArguments) {
  const stdio = ['ignore', 'pipe', 'inherit'];
  return execFileSync(command, commandArguments, { encoding: 'utf8', stdio });
}

function runReactNative(commandArguments) {
  return runCommand(process.execPath, ['node_modules/react-native/cli.js', ...commandArguments]);
}

function createBundle(platform, bundlePath) {
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${bundlePath}-assets`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
}

function checkSources(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const relativePaths = sources.map((source) => path.relative('.', source));
  if (!relativePaths.includes('index.js')) {
    throw new Error(`${bundlePath}.map does not list index.js, so its paths cannot be checked.`);
  }
  const forbiddenPaths = relativePaths.filter((source) => forbiddenSource.test(source));
  if (forbiddenPaths.length > 0) {
    throw new Error(`${bundlePath} contains development code:\n${forbiddenPaths.join('\n')}`);
  }
  console.log(`${bundlePath}: ${sources.length} modules, none from the preview or the tests`);
}

function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(hermesCompiler, [
    ...hermesReleaseFlags,
    '-w',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  const { size } = statSync(bytecodePath);
  if (size > maxBytecodeSize) {
    throw new Error(`${bytecodePath} has ${size} bytes, expected at most ${maxBytecodeSize}.`);
  }
  console.log(`${bytecodePath}: ${size} bytes`);
}

function checkAutolinking() {
  const { dependencies } = JSON.parse(runReactNative(['config']));
  for (const [name, dependency] of Object.entries(dependencies)) {
    const missingPlatforms = platforms.filter((platform) => !dependency.platforms[platform]);
    if (missingPlatforms.length > 0) {
      throw new Error(`${name} is not autolinked for ${missingPlatforms.join(' and ')}.`);
    }
  }
  console.log(`Autolinking: ${Object.keys(dependencies).length} native libraries`);
}

function runCodegen(platform) {
  runCommand(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}/codegen-${platform}`,
  ]);
  console.log(`Codegen: ${platform}`);
}

rmSync(outputDirectory, { recursive: true, force: true });
mkdirSync(outputDirectory, { recursive: true });
checkAutolinking();
for (const platform of platforms) {
  const bundlePath = `${outputDirectory}/${platform}.bundle`;
  runCodegen(platform);
  createBundle(platform, bundlePath);
  checkSources(bundlePath);
  compileBytecode(bundlePath);
}
