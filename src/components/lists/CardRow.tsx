import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { layoutStyles } from '../../themes/layout-styles';
import { radii, spacing } from '../../themes/metrics';
import { createThemedStyles } from '../../themes/theme-context';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../icons/Icon';
import { ChevronRightIcon } from '../icons/icons';

interface CardRowProps extends PropsWithChildren {
  leading: ReactNode;
  onPress?: () => void;
}

export function CardRow({ leading, onPress, children }: CardRowProps) {
  const styles = useStyles();
  const content = <View style={layoutStyles.fill}>{children}</View>;
  return onPress ? (
    <Touchable onPress={onPress} style={styles.card}>
      {leading}
      {content}
      <Icon icon={ChevronRightIcon} color="textMuted" />
    </Touchable>
  ) : (
    <View accessible style={styles.card}>
      {leading}
      {content}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: palette.card,
  },
}));
