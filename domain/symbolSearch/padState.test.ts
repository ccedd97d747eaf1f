import {PIGPEN_X} from '../../test/fixtures/drawings';
import {INITIAL_PAD_STATE, reducePadState} from './padState';

const [ANGLE, DOT] = PIGPEN_X;
const ADD_ANGLE = {type: 'addStroke', stroke: ANGLE};
const ADD_DOT = {type: 'addStroke', stroke: DOT};
const DRAW_TWO_SYMBOLS = [ADD_ANGLE, {type: 'selectSlot', index: 1}, ADD_DOT];

function applyActions(...actions) {
  return actions.reduce(reducePadState, INITIAL_PAD_STATE);
}

describe('reducePadState', () => {
  it('appends strokes to one symbol', () => {
    expect(applyActions(ADD_ANGLE, ADD_DOT).drawings).toEqual([
      [ANGLE, DOT],
      [],
      [],
    ]);
  });

  it('adds a stroke to the selected slot', () => {
    expect(applyActions(...DRAW_TWO_SYMBOLS).drawings).toEqual([
      [ANGLE],
      [DOT],
      [],
    ]);
  });

  it('clears only the selected slot', () => {
    const state = applyActions(...DRAW_TWO_SYMBOLS, {type: 'clearSlot'});

    expect(state.drawings).toEqual([[ANGLE], [], []]);
  });

  it('returns to the first slot when all are cleared', () => {
    const state = applyActions(...DRAW_TWO_SYMBOLS, {type: 'clearAll'});

    expect(state).toMatchObject({drawings: [[], [], []], activeIndex: 0});
  });

  it.each([ADD_DOT, {type: 'clearSlot'}, {type: 'clearAll'}])(
    'undoes $type',
    action => {
      const state = applyActions(...DRAW_TWO_SYMBOLS, action, {type: 'undo'});

      expect(state).toEqual(applyActions(...DRAW_TWO_SYMBOLS));
    },
  );

  it('selects the slot that an undo changes', () => {
    const state = applyActions(
      ...DRAW_TWO_SYMBOLS,
      {type: 'selectSlot', index: 2},
      {type: 'undo'},
    );

    expect(state.activeIndex).toBe(1);
  });

  it('ignores an undo before any edit', () => {
    expect(applyActions({type: 'undo'})).toBe(INITIAL_PAD_STATE);
  });
});
