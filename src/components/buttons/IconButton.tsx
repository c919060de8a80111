import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { radii } from '../../themes/metrics';
import { Icon } from '../icons/Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends ComponentProps<typeof Icon> {
  label: string;
  onPress(): void;
}

export function IconButton({ label, onPress, ...iconProps }: IconButtonProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon {...iconProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
