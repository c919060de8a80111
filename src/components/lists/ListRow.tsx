import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { layoutStyles } from '../../themes/layout-styles';
import { sizes, spacing } from '../../themes/metrics';
import type { ColorName } from '../../themes/palettes';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../icons/Icon';
import { ChevronRightIcon } from '../icons/icons';
import { ThemedText } from '../text/ThemedText';

interface ListRowProps extends PropsWithChildren, AccessibilityProps {
  title: string;
  titleColor?: ColorName;
  leading: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress(): void;
}

/** `children` are the lines under the title. */
export function ListRow({
  title,
  titleColor,
  leading,
  trailing,
  hasChevron = true,
  children,
  ...touchableProps
}: ListRowProps) {
  return (
    <Touchable {...touchableProps} style={styles.row}>
      {leading}
      <View style={layoutStyles.fill}>
        <ThemedText variant="row" color={titleColor}>
          {title}
        </ThemedText>
        {children}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRightIcon} color="textMuted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
});
