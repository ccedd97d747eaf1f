import {useNavigation} from '@react-navigation/native';
import type {NavigationProp} from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import {useTranslation} from 'react-i18next';
import type {MenuItem} from '../../components/common/MenuSheet';
import type {ToolsRoutes} from '../../navigation/routes';

export function usePasteListingItem(): MenuItem {
  const {t} = useTranslation();
  const navigation = useNavigation<NavigationProp<ToolsRoutes>>();
  return {
    icon: ClipboardPaste,
    title: t('listing.paste.title'),
    description: t('listing.paste.subtitle'),
    onPress: () => navigation.navigate('PasteListing'),
  };
}
