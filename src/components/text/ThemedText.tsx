import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../../themes/palettes';
import { usePalette } from '../../themes/theme-context';
import {
  fontFamilies,
  MAX_FONT_SCALE,
  typography,
  type TextVariant,
} from '../../themes/typography';

interface ThemedTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isBold?: boolean;
  isCentered?: boolean;
}

export function ThemedText({
  variant = 'body',
  color = 'text',
  isBold,
  isCentered,
  style,
  ...textProps
}: ThemedTextProps) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        { color: palette[color] },
        isBold && styles.bold,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  bold: { fontFamily: fontFamilies.bold },
  centered: { textAlign: 'center' },
});
