import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import type {CodeTableCategory} from '../domain/codeTables/types';
import {CodeTableListScreen} from '../screens/CodeTableListScreen';
import {CodeTableScreen} from '../screens/CodeTableScreen';
import {SymbolSearchScreen} from '../screens/SymbolSearchScreen';
import {EDGE_SWIPE_OPTIONS} from './screenOptions';

export type CodeTablesRoutes = {
  /** `category` is the selected filter. */
  CodeTableList: {category?: CodeTableCategory} | undefined;
  CodeTable: {tableId: string};
  SymbolSearch: undefined;
};

export type CodeTablesScreenProps<Name extends keyof CodeTablesRoutes> =
  NativeStackScreenProps<CodeTablesRoutes, Name>;

const Stack = createNativeStackNavigator<CodeTablesRoutes>();

export function CodeTablesNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="CodeTableList" component={CodeTableListScreen} />
      <Stack.Screen name="CodeTable" component={CodeTableScreen} />
      <Stack.Screen
        name="SymbolSearch"
        options={EDGE_SWIPE_OPTIONS}
        component={SymbolSearchScreen}
      />
    </Stack.Navigator>
  );
}
