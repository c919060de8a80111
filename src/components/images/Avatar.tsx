import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { getInitials } from '../../services/format/initials';
import { radii, sizes } from '../../themes/metrics';
import { createThemedStyles } from '../../themes/theme-context';
import { Icon } from '../icons/Icon';
import { UserIcon } from '../icons/icons';
import { ThemedText } from '../text/ThemedText';

const INITIALS_SIZE_RATIO = 0.34;

export interface AvatarShape {
  size?: number;
  borderRadius?: number;
}

interface AvatarProps extends PropsWithChildren, AvatarShape {
  name: string | undefined;
}

/** Shows the initials of `name`, covered by `children` once they draw something. */
export function Avatar({
  name,
  size = sizes.touchTarget,
  borderRadius = radii.pill,
  children,
}: AvatarProps) {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, borderRadius }]}
    >
      {name ? (
        <ThemedText
          isBold
          allowFontScaling={false}
          style={{ fontSize: size * INITIALS_SIZE_RATIO, lineHeight: size / 2 }}
        >
          {getInitials(name)}
        </ThemedText>
      ) : (
        <Icon icon={UserIcon} color="textMuted" size={size / 2} />
      )}
      <View style={StyleSheet.absoluteFill}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: palette.border,
  },
}));
