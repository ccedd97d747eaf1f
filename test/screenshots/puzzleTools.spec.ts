import {getVisibleText, openTab, pressButton} from '../browser/preview';
import {defineScreenshot} from './defineScreenshot';

/** Each tool's title and its draft in every state. Rotation and Atbash accept any text. */
const TOOL_STATES = {
  Ascii: {
    title: 'ASCII',
    result: {text: '4E 34 37 20 32 32 2E 31', base: 'hex'},
    error: {text: '67 97 9F 104'},
  },
  Atbash: {title: 'Atbash', result: {text: 'Fmwvi gsv yirwtv'}},
  AutoDecode: {
    title: 'Auto-decode',
    result: {text: 'Ilqdo: Q 47 22.123 H 008 32.456'},
    alternatives: {text: 'Gur cnqybpx pbqr vf 4821'},
    error: {text: 'xqvk zjwp mfhg tbrl ydcn qzkx'},
  },
  Bacon: {
    title: 'Bacon',
    result: {text: 'Old oak', direction: 'encode'},
    error: {text: 'BAAAB BAABA ABB'},
  },
  Base64: {
    title: 'Base64',
    result: {text: 'TjQ3IDIyLjEyMyBFOCAzMi40NTY='},
    error: {text: 'R2Vv*2Fj'},
  },
  LetterValues: {
    title: 'Numbers, letters',
    result: {text: 'Brücke'},
    error: {text: '3 1 33 8 5', mode: 'toLetters'},
  },
  Morse: {
    title: 'Morse',
    result: {text: '... - --- -. .'},
    error: {text: '... ........ ...'},
  },
  NumberSystems: {
    title: 'Number systems',
    result: {text: 'zz', sourceBase: '36'},
    error: {text: '10120'},
  },
  PhoneKeypad: {
    title: 'Phone keypad',
    result: {text: 'Cache', direction: 'encode'},
    error: {text: '222 2 22222'},
  },
  Polybius: {
    title: 'Polybius',
    result: {text: '43 44 34 33 15'},
    error: {text: '43 44 37'},
  },
  Primes: {
    title: 'Primes',
    result: {text: '600851475143'},
    error: {text: '2000000', mode: 'nth'},
  },
  Roman: {
    title: 'Roman numerals',
    result: {text: 'MCMXCIV'},
    error: {text: 'IIII'},
  },
  Rotation: {title: 'Rotation', result: {text: 'Jhrfdfkh', variant: 'caesar'}},
  Temperature: {
    title: 'Temperature',
    result: {text: '37'},
    error: {text: '-300'},
  },
  Vigenere: {
    title: 'Vigenère',
    result: {text: 'Mtgipunt', key: 'GPS'},
    error: {text: 'Mtgipunt', key: 'GC7'},
  },
};

defineScreenshot('tools-list', {prepare: page => openTab(page, 'Tools')});
defineScreenshot('tools-list-no-match', {
  async prepare(page) {
    await openTab(page, 'Tools');
    await page.getByRole('searchbox').fill('enigma');
  },
});

for (const [toolId, {title, ...states}] of Object.entries(TOOL_STATES)) {
  for (const [state, values] of Object.entries({empty: {}, ...states})) {
    defineScreenshot(`tools-${toolId.toLowerCase()}-${state}`, {
      storage: {'toolDrafts:v1': [{toolId, values}]},
      async prepare(page) {
        await openTab(page, 'Tools');
        await pressButton(page, title);
        await getVisibleText(page, 'Trying every code').waitFor({
          state: 'hidden',
        });
      },
    });
  }
}
