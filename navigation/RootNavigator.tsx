import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import type {Theme} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import type {ReactElement} from 'react';
import {StatusBar} from 'react-native';
import {useTheme} from '../hooks/useTheme';
import {CompassScreen} from '../screens/CompassScreen';
import {MapScreen} from '../screens/MapScreen';
import type {RootRoutes} from './routes';
import {EDGE_SWIPE_OPTIONS} from './screenOptions';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

export function RootNavigator(): ReactElement {
  const navigationTheme = useNavigationTheme();
  return (
    <NavigationContainer theme={navigationTheme}>
      <StatusBar barStyle="light-content" />
      <BottomSheetModalProvider>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen
            name="Map"
            component={MapScreen}
            options={EDGE_SWIPE_OPTIONS}
          />
          <Stack.Screen name="Compass" component={CompassScreen} />
        </Stack.Navigator>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}

function useNavigationTheme(): Theme {
  const {colors, isDark} = useTheme();
  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: {...baseTheme.colors, background: colors.background},
    };
  }, [colors, isDark]);
}
