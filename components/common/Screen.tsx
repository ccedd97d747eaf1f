import type {ComponentProps, PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {ScreenHeader} from './ScreenHeader';
import {StorageBanner} from './StorageBanner';

const MAX_CONTENT_WIDTH = 640;

/** The header above an unpadded body, for screens that scroll on their own. Most use `ScrollScreen`. */
export function Screen({
  children,
  ...headerProps
}: PropsWithChildren<ComponentProps<typeof ScreenHeader>>): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={[styles.screen, {backgroundColor: colors.background}]}>
      <ScreenHeader {...headerProps} />
      <View style={styles.body}>
        <StorageBanner />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  body: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
  },
});
