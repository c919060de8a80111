import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '../../themes/layout-styles';
import { sizes, spacing } from '../../themes/metrics';
import { SessionBanner } from '../feedback/SessionBanner';
import { ThemedText } from '../text/ThemedText';
import { Screen } from './Screen';

interface TabScreenProps extends PropsWithChildren {
  title: string;
  action?: ReactNode;
}

/** The frame of a tab's first screen. */
export function TabScreen({ title, action, children }: TabScreenProps) {
  return (
    <Screen>
      <SessionBanner />
      <View style={styles.header}>
        <ThemedText
          headingLevel={1}
          variant="title"
          isFitted
          style={layoutStyles.fill}
        >
          {title}
        </ThemedText>
        {action}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.sm,
  },
});
