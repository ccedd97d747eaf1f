import type {Drawing, Stroke} from './drawing';

export interface PadState {
  /** One drawing per slot; an unused slot has no strokes. */
  drawings: readonly Drawing[];
  /** The slot that receives strokes. */
  activeIndex: number;
  /** The state before the last edit. */
  previousState: PadState | null;
}

export type PadAction =
  | {type: 'addStroke'; stroke: Stroke}
  | {type: 'selectSlot'; index: number}
  | {type: 'clearSlot'}
  | {type: 'clearAll'}
  | {type: 'undo'};

export const INITIAL_PAD_STATE: PadState = {
  drawings: [[], [], []],
  activeIndex: 0,
  previousState: null,
};

function replaceActiveDrawing(state: PadState, drawing: Drawing): PadState {
  const drawings = [...state.drawings];
  drawings[state.activeIndex] = drawing;
  return {...state, drawings, previousState: state};
}

export function reducePadState(state: PadState, action: PadAction): PadState {
  switch (action.type) {
    case 'addStroke':
      return replaceActiveDrawing(state, [
        ...state.drawings[state.activeIndex],
        action.stroke,
      ]);
    case 'selectSlot':
      return {...state, activeIndex: action.index};
    case 'clearSlot':
      return replaceActiveDrawing(state, []);
    case 'clearAll':
      return {...INITIAL_PAD_STATE, previousState: state};
    case 'undo':
      return state.previousState ?? state;
  }
}
