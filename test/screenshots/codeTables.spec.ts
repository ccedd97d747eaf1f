import {
  encodeInCodeTable,
  openCodeTable,
  searchCodeTables,
} from '../browser/codeTableActions';
import {openTab, pressButton} from '../browser/preview';
import {defineScreenshot} from './defineScreenshot';

const FAVOURITES = {
  'favourites:v1': ['pigpen', 'braille', 'signal-flags'].map(tableId => ({
    tableId,
    addedAt: 0,
  })),
};

function storeKeyPresses(tableId, symbolIds) {
  return {
    ...FAVOURITES,
    'toolDrafts:v1': [
      {toolId: `decode:${tableId}`, values: {keyPresses: symbolIds.join('\n')}},
    ],
  };
}

defineScreenshot('code-tables-list', {
  storage: FAVOURITES,
  prepare: page => openTab(page, 'Code Tables'),
});
defineScreenshot('code-tables-category', {
  async prepare(page) {
    await openTab(page, 'Code Tables');
    await page.getByRole('radio', {name: 'Colours'}).click();
  },
});
defineScreenshot('code-tables-no-results', {
  prepare: page => searchCodeTables(page, 'qqq'),
});

const DECODE_STATES = [
  ['empty', 'klingon', 'Klingon (pIqaD)', []],
  ['text', 'pigpen', 'Pigpen', [...'UNDER THE OAK']],
  ['number-sign', 'braille', 'Braille (English)', [...'N #DG #BB.CBG']],
  ['digit-switch', 'moon-type', 'Moon type', [...'STAGE ', 'B\t2']],
  [
    'wide',
    'morse',
    'Morse code',
    [...'FOLLOW THE PATH TO THE OLD BRIDGE AND LOOK UP'],
  ],
  ['colours', 'signal-flags', 'Maritime flags', [...'NORTH 47']],
  ['right-to-left', 'malachim', 'Malachim', [...'GEV']],
  ['numerals', 'maya-numerals', 'Maya numerals', ['2', '7', ' ', '18']],
];
for (const [state, tableId, name, symbolIds] of DECODE_STATES) {
  defineScreenshot(`code-tables-decode-${state}`, {
    storage: storeKeyPresses(tableId, symbolIds),
    prepare: page => openCodeTable(page, name),
  });
}
defineScreenshot('code-tables-decode-cleared', {
  storage: storeKeyPresses('ita2-tape', ['A']),
  async prepare(page) {
    await openCodeTable(page, 'Baudot-Murray tape (ITA2)');
    await pressButton(page, 'Clear');
  },
});

const ENCODE_STATES = [
  ['empty', 'Klingon (pIqaD)', ''],
  ['text', 'Pigpen', 'CACHE!'],
  ['colours', 'Maritime flags', 'Final at N 47° 22.327, under the oak'],
  ['right-to-left', 'Malachim', 'Stage 47 is near'],
  ['numerals', 'Maya numerals', '2 7 18 47'],
  ['too-long', 'Pigpen', 'A'.repeat(2001)],
];
for (const [state, name, text] of ENCODE_STATES) {
  defineScreenshot(`code-tables-encode-${state}`, {
    prepare: page => encodeInCodeTable(page, name, text),
  });
}
