/** Builds both release bundles and fails if one is too large or contains development code. */
import {buildReleaseBundle} from './releaseBundles/buildReleaseBundle';
import {findBundleViolations} from './releaseBundles/findBundleViolations';

const BYTES_PER_MEGABYTE = 1_000_000;

for (const platform of ['android', 'ios']) {
  const bundle = buildReleaseBundle(platform);
  const sizeMb = (bundle.bytecodeByteCount / BYTES_PER_MEGABYTE).toFixed(2);
  console.log(
    `${platform}: ${sizeMb} MB of Hermes bytecode from ${bundle.sourceFiles.length} modules`,
  );
  for (const violation of findBundleViolations(bundle)) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
