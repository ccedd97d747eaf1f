import {basename} from 'node:path';
import {openCodeTable} from './codeTableActions';
import {openTab, renderApp} from './renderApp';

function listLoadedFiles() {
  return Object.keys(require.cache)
    .filter(path => /assets.code-tables.*\.json$/.test(path))
    .map(path => basename(path))
    .sort();
}

// One test, because modules stay loaded for the rest of the file.
it('loads each code table file only when a screen shows it', async () => {
  await renderApp();
  expect(listLoadedFiles()).toEqual([]);

  await openTab('Code Tables');
  expect(listLoadedFiles()).toEqual(['_index.json', '_previews.json']);

  await openCodeTable('pigpen');
  expect(listLoadedFiles()).toEqual([
    '_index.json',
    '_previews.json',
    'pigpen.json',
  ]);
});
