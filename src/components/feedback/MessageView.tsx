import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsShortScreen } from '../../hooks/use-is-short-screen';
import { layoutStyles } from '../../themes/layout-styles';
import { spacing } from '../../themes/metrics';
import { KEYBOARD_SCROLL_PROPS } from '../lists/keyboard-scroll-props';
import type { MessageContent } from './message-content';
import { MessageBody } from './MessageBody';

/** An empty, denied or error state that fills its parent. `children` are its buttons. */
export function MessageView({
  children,
  ...content
}: PropsWithChildren<MessageContent>) {
  const isShortScreen = useIsShortScreen();
  return (
    <View style={layoutStyles.fill}>
      <ScrollView
        {...KEYBOARD_SCROLL_PROPS}
        tabIndex={0}
        contentContainerStyle={styles.content}
      >
        <MessageBody {...content} isCompact={isShortScreen} />
      </ScrollView>
      {children && <View style={layoutStyles.footer}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.lg,
  },
});
