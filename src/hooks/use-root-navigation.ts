import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RootRoutes } from '../navigation/routes';

/** An action that a nested navigator cannot handle reaches the root stack. */
export function useRootNavigation() {
  return useNavigation<NativeStackNavigationProp<RootRoutes>>();
}
