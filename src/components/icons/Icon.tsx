import { memo } from 'react';
import { View } from 'react-native';
import { sizes } from '../../themes/metrics';
import type { ColorName } from '../../themes/palettes';
import { usePalette } from '../../themes/theme-context';
import type { LucideIcon } from './icons';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

function IconGlyph({
  icon: Glyph,
  color = 'text',
  size = sizes.icon,
  isFilled,
}: IconProps) {
  const colorValue = usePalette()[color];
  return (
    <View aria-hidden>
      <Glyph
        color={colorValue}
        size={size}
        fill={isFilled ? colorValue : 'none'}
      />
    </View>
  );
}

/** Memoized because an icon is up to 25 elements, and its props rarely change. */
export const Icon = memo(IconGlyph);
