import { useRootNavigation } from './use-root-navigation';

export function useOpenNumberSearch(): () => void {
  const navigation = useRootNavigation();
  return () =>
    navigation.navigate('Tabs', {
      screen: 'Search',
      params: { resetKey: Date.now() },
    });
}
