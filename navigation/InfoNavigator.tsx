import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {InfoScreen} from '../screens/InfoScreen';
import {LegalNoticeScreen} from '../screens/LegalNoticeScreen';
import {LicensesScreen} from '../screens/LicensesScreen';

export type InfoRoutes = {
  InfoOverview: undefined;
  LegalNotice: undefined;
  Licenses: undefined;
};

export type InfoScreenProps<Name extends keyof InfoRoutes> =
  NativeStackScreenProps<InfoRoutes, Name>;

const Stack = createNativeStackNavigator<InfoRoutes>();

export function InfoNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="InfoOverview" component={InfoScreen} />
      <Stack.Screen name="LegalNotice" component={LegalNoticeScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
    </Stack.Navigator>
  );
}
