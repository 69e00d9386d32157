import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import {useReducedMotion} from 'react-native-reanimated';

import type {RouteParams} from '../../shared/routes';

export const Stack = createNativeStackNavigator<RouteParams>();

export function useScreenOptions(): NativeStackNavigationOptions {
  return {
    headerShown: false,
    animation: useReducedMotion() ? 'fade' : 'default',
  };
}
