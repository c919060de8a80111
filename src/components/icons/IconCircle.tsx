import { StyleSheet, View } from 'react-native';
import { radii } from '../../themes/metrics';
import { getTint, TONE_COLORS, type Tone } from '../../themes/palettes';
import { usePalette } from '../../themes/theme-context';
import { Icon } from './Icon';
import type { LucideIcon } from './icons';

const ICON_SIZE_RATIO = 0.45;

interface IconCircleProps {
  icon: LucideIcon;
  tone: Tone;
  size: number;
}

export function IconCircle({ icon, tone, size }: IconCircleProps) {
  const backgroundColor = getTint(usePalette(), tone);
  return (
    <View
      style={[styles.circle, { backgroundColor, width: size, height: size }]}
    >
      <Icon
        icon={icon}
        color={TONE_COLORS[tone]}
        size={size * ICON_SIZE_RATIO}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
