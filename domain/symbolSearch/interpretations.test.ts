import {createDrawing, createRing} from '../../test/fixtures/drawings';
import {listInterpretations} from './interpretations';

const [CORNER, DOT] = createDrawing('20,20 20,180 180,180', '100,100');

describe('listInterpretations', () => {
  it('reads a tap that slid as a dot only', () => {
    const [tap] = createDrawing('98,99 102,101');

    expect(listInterpretations([CORNER, tap])).toEqual([[CORNER, DOT]]);
  });

  it.each([
    ['ring', createRing(100, 100, 15)],
    ['scribble', createDrawing('88,90 112,92 88,102 112,104 95,110')[0]],
    ['tick', createDrawing('94,100 106,100')[0]],
  ])('reads a small %s both as drawn and as a dot', (_, stroke) => {
    expect(listInterpretations([CORNER, stroke])).toEqual([
      [CORNER, stroke],
      [CORNER, DOT],
    ]);
  });

  it.each([
    ['large ring', createRing(100, 100, 50)],
    ['dash', createDrawing('80,100 120,100')[0]],
  ])('reads a %s only as drawn', (_, stroke) => {
    expect(listInterpretations([CORNER, stroke])).toEqual([[CORNER, stroke]]);
  });

  it.each([
    ['row', ['20,90', '200,110'], ['20,100', '200,100']],
    ['column', ['90,20 110,200'], ['100,20 100,200']],
  ])('reads a slanted %s both as drawn and aligned', (_, input, aligned) => {
    const drawing = createDrawing(...input);

    expect(listInterpretations(drawing)).toEqual([
      drawing,
      createDrawing(...aligned),
    ]);
  });
});
