import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../themes/metrics';

export function useStackOptions(): NativeStackNavigationOptions {
  return {
    headerShown: false,
    animation: useReducedMotion() ? 'none' : 'simple_push',
    animationDuration: MOTION_DURATION_MS,
  };
}
