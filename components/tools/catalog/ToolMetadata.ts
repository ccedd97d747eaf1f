import type {LucideIcon} from 'lucide-react-native';
import type {TranslationKey} from '../../../i18n/types';
import type {ToolRouteName} from '../../../navigation/routes';

export const TOOL_GROUPS = ['coordinates', 'text', 'numbers'] as const;

export interface ToolMetadata {
  /** The tool's route name. */
  id: ToolRouteName;
  icon: LucideIcon;
  group: (typeof TOOL_GROUPS)[number];
  titleKey: TranslationKey;
  /** Further search terms, separated by spaces. */
  keywordsKey: TranslationKey;
  /** A language-neutral sample of at most 16 characters. */
  example: string;
}
