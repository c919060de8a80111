import { View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Icon } from '../../components/icons/Icon';
import type { LucideIcon } from '../../components/icons/icons';
import { ThemedText } from '../../components/text/ThemedText';
import { useIsShortScreen } from '../../hooks/use-is-short-screen';
import { radii, sizes, spacing } from '../../themes/metrics';
import { createThemedStyles } from '../../themes/theme-context';

interface CameraControlProps {
  icon: LucideIcon;
  label: string;
  /** Makes the control a switch. */
  isOn?: boolean;
  onPress(): void;
}

export function CameraControl({
  icon,
  label,
  isOn,
  onPress,
}: CameraControlProps) {
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      onPress={onPress}
      style={styles.control}
    >
      <View style={[styles.circle, isOn && styles.activeCircle]}>
        <Icon icon={icon} color={isOn ? 'onPrimary' : 'text'} />
      </View>
      <ThemedText variant={isShortScreen ? 'badge' : 'caption'} isFitted>
        {label}
      </ThemedText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(palette => ({
  control: {
    alignItems: 'center',
    gap: spacing.sm,
    width: '32%',
    borderRadius: radii.badge,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.control,
    height: sizes.control,
    borderRadius: radii.pill,
    backgroundColor: palette.secondaryButton,
  },
  activeCircle: { backgroundColor: palette.primary },
}));
