import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {CodeTableListScreen} from '../screens/CodeTableListScreen';

export type CodeTablesRoutes = {
  CodeTableList: undefined;
};

const Stack = createNativeStackNavigator<CodeTablesRoutes>();

export function CodeTablesNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="CodeTableList" component={CodeTableListScreen} />
    </Stack.Navigator>
  );
}
