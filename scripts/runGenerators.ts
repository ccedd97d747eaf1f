/** Runs every scripts/generate*.ts. Each one writes files that are committed. */
import {execFileSync} from 'node:child_process';
import {readdirSync} from 'node:fs';
import path from 'node:path';

const GENERATOR_FILE_PATTERN = /^generate\w+\.ts$/;

for (const fileName of readdirSync(__dirname)) {
  if (GENERATOR_FILE_PATTERN.test(fileName)) {
    console.log(`Running scripts/${fileName}`);
    execFileSync(
      process.execPath,
      ['--import', 'tsx', path.join(__dirname, fileName)],
      {stdio: 'inherit'},
    );
  }
}
