import {drawSymbols, getMatches, openSymbolSearch} from '../browser/drawingPad';
import {
  DANCING_MAN,
  PIGPEN_X,
  RUNE_J,
  RUNE_O,
  SCRIBBLE,
  VERTICAL_LINE,
} from '../fixtures/drawings';
import {defineScreenshot} from './defineScreenshot';

function defineMatchScreenshot(name, drawings, beforeCapture) {
  defineScreenshot(name, {
    async prepare(page) {
      await openSymbolSearch(page);
      await drawSymbols(page, ...drawings);
      await getMatches(page).first().waitFor();
    },
    beforeCapture,
  });
}

defineScreenshot('symbol-search-empty', {prepare: openSymbolSearch});
defineMatchScreenshot('symbol-search-one-symbol', [DANCING_MAN]);
defineMatchScreenshot('symbol-search-next-symbol', [PIGPEN_X, []]);
defineMatchScreenshot('symbol-search-three-symbols', [
  VERTICAL_LINE,
  RUNE_J,
  RUNE_O,
]);
defineMatchScreenshot('symbol-search-ambiguous', [VERTICAL_LINE]);
defineMatchScreenshot('symbol-search-weak', [SCRIBBLE]);
defineMatchScreenshot('symbol-search-scrolled', [PIGPEN_X], page =>
  page.mouse.wheel(0, 3000),
);
