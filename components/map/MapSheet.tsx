import type {PropsWithChildren, ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RADII, SCREEN_MARGIN} from '../../assets/theme';
import {useTheme} from '../../hooks/useTheme';

/** The permanent sheet below the map. It scrolls once it fills half of the screen. */
export function MapSheet({children}: PropsWithChildren): ReactElement {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.sheet,
        {paddingBottom: insets.bottom, backgroundColor: colors.card},
      ]}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    maxHeight: '50%',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    boxShadow: '0 -2px 16px rgba(7, 25, 82, 0.14)',
  },
  content: {gap: 8, padding: SCREEN_MARGIN},
});
