import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ToolsRoutes} from '../routes';

export const ToolsStack = createNativeStackNavigator<ToolsRoutes>();
