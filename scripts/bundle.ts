/** Builds the Hermes bytecode of both phone apps into build/, and checks its size. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BYTECODE_MEGABYTES = 4.5;
const BYTES_PER_MEGABYTE = 1_000_000;

type Platform = 'ios' | 'android';

const HERMES_COMPILER_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function getHermesCompilerPath(): string {
  const compilerPath = HERMES_COMPILER_PATHS[process.platform];
  if (!compilerPath) throw new Error(`hermes-compiler has no binary for ${process.platform}.`);
  return path.resolve('node_modules/hermes-compiler/hermesc', compilerPath);
}

/**
 * Returns the flags of the native release build. A source map moves the debug information out of
 * the bytecode. Gradle always writes one; Xcode only when `SOURCEMAP_FILE` is set.
 */
function getHermesFlags(platform: Platform): string[] {
  const hasSourceMap =
    platform === 'android' ||
    /^export SOURCEMAP_FILE=/m.test(readFileSync('ios/.xcode.env', 'utf8'));
  return hasSourceMap ? ['-O', '-output-source-map'] : ['-O'];
}

/** Returns the path of the bundle. Like a release build, it leaves minifying to Hermes. */
function bundleJavaScript(platform: Platform): string {
  const outputDirectory = path.join('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  mkdirSync(outputDirectory, { recursive: true });
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${outputDirectory}`,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  return bundlePath;
}

/** Returns the path of the bytecode. */
function compileBytecode(platform: Platform, bundlePath: string): string {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    getHermesCompilerPath(),
    ['-w', '-emit-binary', ...getHermesFlags(platform), '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
  return bytecodePath;
}

for (const platform of ['ios', 'android'] as const) {
  const bytecodePath = compileBytecode(platform, bundleJavaScript(platform));
  const megabytes = statSync(bytecodePath).size / BYTES_PER_MEGABYTE;
  const isWithinLimit = megabytes <= MAX_BYTECODE_MEGABYTES;
  console.log(
    `${bytecodePath}: ${megabytes.toFixed(2)} MB (limit ${MAX_BYTECODE_MEGABYTES} MB)`,
    isWithinLimit ? 'ok' : 'miss',
  );
  if (!isWithinLimit) process.exitCode = 1;
}
