import {BottomTabBarHeightCallbackContext} from '@react-navigation/bottom-tabs';
import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {Route} from '@react-navigation/native';
import type {LucideIcon} from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Info from 'lucide-react-native/icons/info';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Shapes from 'lucide-react-native/icons/shapes';
import Wrench from 'lucide-react-native/icons/wrench';
import {useContext} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, Platform, StyleSheet, View} from 'react-native';
import {RADII} from '../assets/theme';
import {AppText} from '../components/common/AppText';
import {Icon} from '../components/common/Icon';
import {Touchable} from '../components/common/Touchable';
import {useTheme} from '../hooks/useTheme';
import type {TranslationKey} from '../i18n/types';
import type {TabRoutes} from './routes';

interface TabItem {
  icon: LucideIcon;
  labelKey: TranslationKey;
}

const TAB_ITEMS: Record<string, TabItem> = {
  Location: {icon: LocateFixed, labelKey: 'common.tabs.location'},
  Convert: {icon: ArrowLeftRight, labelKey: 'common.tabs.convert'},
  CodeTables: {icon: Shapes, labelKey: 'common.tabs.codeTables'},
  Tools: {icon: Wrench, labelKey: 'common.tabs.tools'},
  Info: {icon: Info, labelKey: 'common.tabs.info'},
} satisfies Record<keyof TabRoutes, TabItem>;

/** Five labels must share one line; iOS shows an enlarged label on a long press. */
const MAX_LABEL_FONT_SCALE = 1.1;

/** VoiceOver announces tabs only inside a `tabbar`, a role that Android rejects. */
const TAB_BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const {tabBarStyle} = descriptors[state.routes[state.index].key].options;

  function handlePress(route: Route<string>): void {
    // On the selected tab, this event pops its stack to the first screen.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  }

  return (
    <Animated.View
      accessibilityRole={TAB_BAR_ROLE}
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.card,
          borderTopColor: colors.border,
        },
        tabBarStyle,
      ]}>
      {state.routes.map((route, index) => {
        const {icon, labelKey} = TAB_ITEMS[route.name];
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'secondaryText';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t(labelKey)}
            onPress={() => handlePress(route)}
            style={styles.tab}>
            <View
              style={[
                styles.indicator,
                {
                  backgroundColor: isSelected
                    ? colors.accentBackground
                    : colors.card,
                },
              ]}>
              <Icon icon={icon} color={color} />
            </View>
            <AppText
              variant="caption"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', paddingHorizontal: 4, borderTopWidth: 1},
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 8,
  },
  indicator: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
});
