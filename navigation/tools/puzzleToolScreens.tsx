import {AsciiScreen} from '../../screens/tools/AsciiScreen';
import {AtbashScreen} from '../../screens/tools/AtbashScreen';
import {AutoDecodeScreen} from '../../screens/tools/AutoDecodeScreen';
import {BaconScreen} from '../../screens/tools/BaconScreen';
import {Base64Screen} from '../../screens/tools/Base64Screen';
import {LetterValuesScreen} from '../../screens/tools/LetterValuesScreen';
import {MorseScreen} from '../../screens/tools/MorseScreen';
import {NumberSystemsScreen} from '../../screens/tools/NumberSystemsScreen';
import {PhoneKeypadScreen} from '../../screens/tools/PhoneKeypadScreen';
import {PolybiusScreen} from '../../screens/tools/PolybiusScreen';
import {PrimesScreen} from '../../screens/tools/PrimesScreen';
import {RomanScreen} from '../../screens/tools/RomanScreen';
import {RotationScreen} from '../../screens/tools/RotationScreen';
import {TemperatureScreen} from '../../screens/tools/TemperatureScreen';
import {VigenereScreen} from '../../screens/tools/VigenereScreen';
import {EDGE_SWIPE_OPTIONS} from '../screenOptions';
import {ToolsStack} from './ToolsStack';

export type PuzzleToolRoutes = {
  Ascii: undefined;
  Atbash: undefined;
  AutoDecode: undefined;
  Bacon: undefined;
  Base64: undefined;
  LetterValues: undefined;
  Morse: undefined;
  NumberSystems: undefined;
  PhoneKeypad: undefined;
  Polybius: undefined;
  Primes: undefined;
  Roman: undefined;
  Rotation: undefined;
  Temperature: undefined;
  Vigenere: undefined;
};

// With `getComponent`, Metro's inline requires load a tool only when it is opened.
export const PUZZLE_TOOL_SCREENS = (
  <ToolsStack.Group>
    <ToolsStack.Screen name="Ascii" getComponent={() => AsciiScreen} />
    <ToolsStack.Screen name="Atbash" getComponent={() => AtbashScreen} />
    <ToolsStack.Screen
      name="AutoDecode"
      getComponent={() => AutoDecodeScreen}
    />
    <ToolsStack.Screen name="Bacon" getComponent={() => BaconScreen} />
    <ToolsStack.Screen name="Base64" getComponent={() => Base64Screen} />
    <ToolsStack.Screen
      name="LetterValues"
      getComponent={() => LetterValuesScreen}
    />
    <ToolsStack.Screen name="Morse" getComponent={() => MorseScreen} />
    <ToolsStack.Screen
      name="NumberSystems"
      getComponent={() => NumberSystemsScreen}
    />
    <ToolsStack.Screen
      name="PhoneKeypad"
      getComponent={() => PhoneKeypadScreen}
    />
    <ToolsStack.Screen name="Polybius" getComponent={() => PolybiusScreen} />
    <ToolsStack.Screen name="Primes" getComponent={() => PrimesScreen} />
    <ToolsStack.Screen name="Roman" getComponent={() => RomanScreen} />
    <ToolsStack.Screen
      name="Rotation"
      getComponent={() => RotationScreen}
      options={EDGE_SWIPE_OPTIONS}
    />
    <ToolsStack.Screen
      name="Temperature"
      getComponent={() => TemperatureScreen}
    />
    <ToolsStack.Screen name="Vigenere" getComponent={() => VigenereScreen} />
  </ToolsStack.Group>
);
