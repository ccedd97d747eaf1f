import {execFileSync} from 'node:child_process';
import {mkdirSync} from 'node:fs';
import path from 'node:path';
import {loadConfig, runBuild} from 'metro';
import {BUILD_DIRECTORY, PROJECT_ROOT} from './paths';

const BINARY_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
};

/** The subdirectory in which Hermes packages keep this platform's binaries. */
export const HERMES_BINARY_DIRECTORY =
  BINARY_DIRECTORIES[process.platform] ?? 'linux64-bin';

/** Bundles `entryFile` with the app's release transforms; returns the bundle's path. */
export async function bundleScript(entryFile: string): Promise<string> {
  const outputFile = path.join(
    BUILD_DIRECTORY,
    entryFile.replace(/\.ts$/, '.js'),
  );
  mkdirSync(path.dirname(outputFile), {recursive: true});
  const config = await loadConfig({cwd: PROJECT_ROOT});
  await runBuild(
    {...config, reporter: {update: () => {}}},
    {
      entry: entryFile,
      out: outputFile,
      platform: 'android',
      dev: false,
      minify: false,
    },
  );
  return outputFile;
}

/** Runs `bundleFile` on the Hermes VM and returns its standard output. */
export function runOnHermes(bundleFile: string): string {
  const executable = path.join(
    PROJECT_ROOT,
    'node_modules/hermes-engine-cli',
    HERMES_BINARY_DIRECTORY,
    'hermes',
  );
  return execFileSync(executable, ['-O', '-w', bundleFile], {encoding: 'utf8'});
}
