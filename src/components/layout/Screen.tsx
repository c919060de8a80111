import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type PropsWithChildren } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layoutStyles } from '../../themes/layout-styles';
import { usePalette } from '../../themes/theme-context';

/** Keeps `children` clear of the system bars and the keyboard. */
export function Screen({ children }: PropsWithChildren) {
  const { background } = usePalette();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const screenStyle = {
    backgroundColor: background,
    paddingTop: insets.top,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[layoutStyles.fill, screenStyle]}>
      {/* Edge-to-edge Android does not resize the window for the keyboard either. */}
      <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
