import {selectPasteText} from './selectPasteText';

const BUFFER = {coordinate: {lat: 47, lon: 8}, copiedText: '47.00000, 8.00000'};

describe('selectPasteText', () => {
  it.each(['', 'under the third root', '42', BUFFER.copiedText])(
    'takes the buffer when the clipboard holds %j',
    clipboardText => {
      expect(selectPasteText(BUFFER, clipboardText).value).toBe(
        BUFFER.copiedText,
      );
    },
  );

  it.each([
    '46.5, 7.5',
    'N 50° 07.046 O 011° 02.513',
    'N 46° 61.000 E 007° 38.907',
  ])('takes the clipboard when it holds %s', clipboardText => {
    expect(selectPasteText(BUFFER, clipboardText).value).toBe(clipboardText);
  });

  it.each([
    ['https://maps.app.goo.gl/abc', 'url-without-coordinate'],
    ['N 47° 23.150', 'missing-longitude'],
  ])('reports %s instead of taking the buffer', (clipboardText, code) => {
    expect(selectPasteText(BUFFER, clipboardText).error.code).toBe(code);
  });

  it('fails when neither holds a coordinate', () => {
    expect(
      selectPasteText({coordinate: null, copiedText: ''}, 'tree').error.code,
    ).toBe('no-coordinate');
  });

  it('takes the point of the buffer when its text is ambiguous', () => {
    const copiedText = 'N 47° 00.000 O 008° 00.000';

    expect(selectPasteText({...BUFFER, copiedText}, copiedText).value).toBe(
      "N 47° 00.000' E 008° 00.000'",
    );
  });
});
