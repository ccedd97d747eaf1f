import type {DecodingStep} from '../../../domain/autoDecode/decoders';
import type {PuzzleToolRoutes} from '../../../navigation/tools/puzzleToolScreens';

/** A tool and the draft values with which it repeats a decoding. */
export interface ToolLink {
  toolId: keyof PuzzleToolRoutes;
  values: Record<string, string>;
}

/** Returns null if no tool performs `step` on `text`. */
export function createToolLink(
  step: DecodingStep,
  text: string,
): ToolLink | null {
  const input = {text, direction: 'decode'};
  switch (step.kind) {
    case 'ascii':
      return {toolId: 'Ascii', values: {...input, base: step.base}};
    case 'atbash':
      return {toolId: 'Atbash', values: {text}};
    case 'bacon': {
      const {alphabet, isInverted} = step.options;
      const symbolOrder = isInverted ? 'BA' : 'AB';
      return {toolId: 'Bacon', values: {...input, alphabet, symbolOrder}};
    }
    case 'base64':
      return {toolId: 'Base64', values: input};
    case 'letters':
      return {
        toolId: 'LetterValues',
        values: {text, mode: 'toLetters', scheme: step.scheme},
      };
    case 'morse':
      return {toolId: 'Morse', values: input};
    case 'phoneKeypad':
      return {toolId: 'PhoneKeypad', values: input};
    case 'polybius':
      return {
        toolId: 'Polybius',
        values: {...input, size: step.size, keyword: ''},
      };
    case 'reverse':
      return null;
    case 'roman':
      // The Roman tool takes a single numeral.
      return /^\w+$/.test(text.trim())
        ? {toolId: 'Roman', values: {text, source: 'numeral'}}
        : null;
    case 'rotation': {
      const {rotation} = step;
      const values = {...input, variant: rotation.variant};
      return {
        toolId: 'Rotation',
        values:
          rotation.variant === 'caesar'
            ? {...values, shift: String(rotation.shift)}
            : values,
      };
    }
  }
}
