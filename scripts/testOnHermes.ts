/** Runs the domain vectors on the Hermes VM, which lacks APIs that Node has. */
import {bundleScript, runOnHermes} from './lib/hermes';

async function testOnHermes(): Promise<void> {
  const bundleFile = await bundleScript('test/hermes/checkVectors.ts');
  process.stdout.write(runOnHermes(bundleFile));
}

testOnHermes();
