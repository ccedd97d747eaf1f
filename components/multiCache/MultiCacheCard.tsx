import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Route from 'lucide-react-native/icons/route';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {MultiCacheNavigation} from '../../navigation/tools/multiCacheScreens';
import {useAppSelector} from '../../redux/hooks';
import {
  selectLatestProjectName,
  selectProjectCount,
} from '../../redux/slices/projectsSlice';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Icon} from '../common/Icon';
import {IconTile} from '../common/IconTile';

/** Opens the project list from the Tools list. */
export function MultiCacheCard(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<MultiCacheNavigation>();
  const count = useAppSelector(selectProjectCount);
  const name = useAppSelector(selectLatestProjectName);
  return (
    <Card
      onPress={() => navigation.navigate('MultiCacheList')}
      style={styles.card}>
      <IconTile icon={Route} isPrimary />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{t('multiCache.title')}</AppText>
        <AppText variant="secondary" color="secondaryText" numberOfLines={2}>
          {name === undefined
            ? t('multiCache.card.empty')
            : t('multiCache.card.summary', {count, name})}
        </AppText>
      </View>
      <Icon icon={ChevronRight} color="secondaryText" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center'},
  texts: {flex: 1},
});
