import Asterisk from 'lucide-react-native/icons/asterisk';
import Binary from 'lucide-react-native/icons/binary';
import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import FileCode from 'lucide-react-native/icons/file-code';
import FlipHorizontal2 from 'lucide-react-native/icons/flip-horizontal-2';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Hash from 'lucide-react-native/icons/hash';
import Landmark from 'lucide-react-native/icons/landmark';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Radio from 'lucide-react-native/icons/radio';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Thermometer from 'lucide-react-native/icons/thermometer';
import ToggleLeft from 'lucide-react-native/icons/toggle-left';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type {ToolMetadata} from './ToolMetadata';

export const PUZZLE_TOOLS: ToolMetadata[] = [
  {
    id: 'AutoDecode',
    icon: WandSparkles,
    group: 'text',
    titleKey: 'tools.autoDecode.title',
    keywordsKey: 'tools.autoDecode.keywords',
    example: '??? › Cache',
  },
  {
    id: 'Rotation',
    icon: RotateCw,
    group: 'text',
    titleKey: 'tools.rotation.title',
    keywordsKey: 'tools.rotation.keywords',
    example: 'Cache › Pnpur',
  },
  {
    id: 'Morse',
    icon: Radio,
    group: 'text',
    titleKey: 'tools.morse.title',
    keywordsKey: 'tools.morse.keywords',
    example: 'GC › --. -.-.',
  },
  {
    id: 'LetterValues',
    icon: CaseSensitive,
    group: 'text',
    titleKey: 'tools.letterValues.title',
    keywordsKey: 'tools.letterValues.keywords',
    example: 'GC › 7 3',
  },
  {
    id: 'Ascii',
    icon: Binary,
    group: 'text',
    titleKey: 'tools.ascii.title',
    keywordsKey: 'tools.ascii.keywords',
    example: 'GC › 71 67',
  },
  {
    id: 'Vigenere',
    icon: LockKeyhole,
    group: 'text',
    titleKey: 'tools.vigenere.title',
    keywordsKey: 'tools.vigenere.keywords',
    example: 'GC + AB › GD',
  },
  {
    id: 'Atbash',
    icon: FlipHorizontal2,
    group: 'text',
    titleKey: 'tools.atbash.title',
    keywordsKey: 'tools.atbash.keywords',
    example: 'ABC › ZYX',
  },
  {
    id: 'Base64',
    icon: FileCode,
    group: 'text',
    titleKey: 'tools.base64.title',
    keywordsKey: 'tools.base64.keywords',
    example: 'GC › R0M=',
  },
  {
    id: 'Bacon',
    icon: ToggleLeft,
    group: 'text',
    titleKey: 'tools.bacon.title',
    keywordsKey: 'tools.bacon.keywords',
    example: 'G › AABBA',
  },
  {
    id: 'Polybius',
    icon: Grid3x3,
    group: 'text',
    titleKey: 'tools.polybius.title',
    keywordsKey: 'tools.polybius.keywords',
    example: 'GC › 22 13',
  },
  {
    id: 'PhoneKeypad',
    icon: Smartphone,
    group: 'text',
    titleKey: 'tools.phoneKeypad.title',
    keywordsKey: 'tools.phoneKeypad.keywords',
    example: 'GC › 4 222',
  },
  {
    id: 'Primes',
    icon: Asterisk,
    group: 'numbers',
    titleKey: 'tools.primes.title',
    keywordsKey: 'tools.primes.keywords',
    example: '91 = 7 × 13',
  },
  {
    id: 'Roman',
    icon: Landmark,
    group: 'numbers',
    titleKey: 'tools.roman.title',
    keywordsKey: 'tools.roman.keywords',
    example: 'XLVII › 47',
  },
  {
    id: 'NumberSystems',
    icon: Hash,
    group: 'numbers',
    titleKey: 'tools.numberSystems.title',
    keywordsKey: 'tools.numberSystems.keywords',
    example: 'FF › 255',
  },
  {
    id: 'Temperature',
    icon: Thermometer,
    group: 'numbers',
    titleKey: 'tools.temperature.title',
    keywordsKey: 'tools.temperature.keywords',
    example: '20 °C › 68 °F',
  },
];
