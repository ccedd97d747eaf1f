import Blend from 'lucide-react-native/icons/blend';
import GitCommitHorizontal from 'lucide-react-native/icons/git-commit-horizontal';
import KeyRound from 'lucide-react-native/icons/key-round';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import Ruler from 'lucide-react-native/icons/ruler';
import type {ToolMetadata} from './ToolMetadata';

export const COORDINATE_TOOLS: ToolMetadata[] = [
  {
    id: 'Projection',
    icon: MoveUpRight,
    group: 'coordinates',
    titleKey: 'coordinateTools.projection.title',
    keywordsKey: 'coordinateTools.projection.keywords',
    example: '250 m · 72°',
  },
  {
    id: 'DistanceBearing',
    icon: Ruler,
    group: 'coordinates',
    titleKey: 'coordinateTools.distanceBearing.title',
    keywordsKey: 'coordinateTools.distanceBearing.keywords',
    example: '1.53 km · 4.9°',
  },
  {
    id: 'Midpoint',
    icon: GitCommitHorizontal,
    group: 'coordinates',
    titleKey: 'coordinateTools.midpoint.title',
    keywordsKey: 'coordinateTools.midpoint.keywords',
    example: '(A + B) ÷ 2',
  },
  {
    id: 'Intersection',
    icon: Blend,
    group: 'coordinates',
    titleKey: 'coordinateTools.intersection.title',
    keywordsKey: 'coordinateTools.intersection.keywords',
    example: '72° × 250 m',
  },
  {
    id: 'ReverseWherigo',
    icon: KeyRound,
    group: 'coordinates',
    titleKey: 'coordinateTools.reverseWherigo.title',
    keywordsKey: 'coordinateTools.reverseWherigo.keywords',
    example: '253187 489402…',
  },
];
