import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../themes/metrics';
import { Icon } from '../icons/Icon';
import type { LucideIcon } from '../icons/icons';
import { ThemedText } from '../text/ThemedText';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  icon?: LucideIcon;
  onPress(): void;
}

export function TextButton({ label, icon, onPress }: TextButtonProps) {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      {icon && <Icon icon={icon} color="success" size={sizes.iconSmall} />}
      <ThemedText color="success" isBold>
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
