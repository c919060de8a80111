import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../themes/metrics';
import { getTint, TONE_COLORS, type Tone } from '../../themes/palettes';
import { usePalette } from '../../themes/theme-context';
import { ThemedText } from '../text/ThemedText';

export interface BadgeProps {
  label: string;
  tone: Tone;
}

export function Badge({ label, tone }: BadgeProps) {
  const palette = usePalette();
  const color = TONE_COLORS[tone];
  return (
    <View
      style={[
        styles.badge,
        {
          borderColor: palette[color],
          backgroundColor: getTint(palette, tone),
        },
      ]}
    >
      <ThemedText variant="badge" color={color} isBold>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs - sizes.border,
    borderWidth: sizes.border,
    borderRadius: radii.badge,
  },
});
