import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {HERMES_BINARY_DIRECTORY} from '../lib/hermes';
import {BUILD_DIRECTORY, PROJECT_ROOT} from '../lib/paths';
import type {ReleaseBundle} from './findBundleViolations';

const REACT_NATIVE_CLI = path.join(
  PROJECT_ROOT,
  'node_modules/react-native/cli.js',
);
const HERMES_COMPILER = path.join(
  PROJECT_ROOT,
  'node_modules/hermes-compiler/hermesc',
  HERMES_BINARY_DIRECTORY,
  'hermesc',
);

/** Bundles and compiles index.js for `platform` as a native release build does. */
export function buildReleaseBundle(platform: string): ReleaseBundle {
  const outputDirectory = path.join(BUILD_DIRECTORY, 'release', platform);
  const bundleFile = path.join(outputDirectory, 'index.bundle');
  const sourceMapFile = `${bundleFile}.map`;
  const bytecodeFile = `${bundleFile}.hbc`;
  mkdirSync(outputDirectory, {recursive: true});

  runCommand(process.execPath, [
    REACT_NATIVE_CLI,
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundleFile}`,
    `--sourcemap-output=${sourceMapFile}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  runCommand(HERMES_COMPILER, [
    '-emit-binary',
    '-O',
    '-w',
    // Gradle moves the debug information to a source map; Xcode does not.
    ...(platform === 'android' ? ['-output-source-map'] : []),
    `-out=${bytecodeFile}`,
    bundleFile,
  ]);

  return {
    bytecodeByteCount: statSync(bytecodeFile).size,
    sourceFiles: readSourceFiles(sourceMapFile),
  };
}

function runCommand(executable: string, commandArguments: string[]): void {
  execFileSync(executable, commandArguments, {
    cwd: PROJECT_ROOT,
    stdio: 'inherit',
  });
}

function readSourceFiles(sourceMapFile: string): string[] {
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapFile, 'utf8'),
  );
  return sources.map(source =>
    path.relative(PROJECT_ROOT, source).replaceAll(path.sep, '/'),
  );
}
