import { ActivityIndicator, StyleSheet } from 'react-native';
import { layoutStyles } from '../../themes/layout-styles';
import { radii, sizes, spacing } from '../../themes/metrics';
import { usePalette } from '../../themes/theme-context';
import { Icon } from '../icons/Icon';
import type { LucideIcon } from '../icons/icons';
import { ThemedText } from '../text/ThemedText';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'primary', content: 'onPrimary' },
  secondary: { background: 'secondaryButton', content: 'text' },
  destructive: { background: 'danger', content: 'background' },
} as const;

interface PillButtonProps {
  label: string;
  accessibilityLabel?: string;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isLoading?: boolean;
  onPress(): void;
}

export function PillButton({
  label,
  accessibilityLabel,
  variant = 'primary',
  icon,
  trailingIcon,
  isLoading,
  onPress,
}: PillButtonProps) {
  const palette = usePalette();
  const { background, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={onPress}
      style={[styles.button, { backgroundColor: palette[background] }]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={palette[content]} />}
      {icon && <Icon icon={icon} color={content} />}
      <ThemedText
        variant="row"
        color={content}
        isCentered
        style={layoutStyles.shrink}
      >
        {label}
      </ThemedText>
      {trailingIcon && <Icon icon={trailingIcon} color={content} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    padding: spacing.sm,
    borderRadius: radii.pill,
  },
});
