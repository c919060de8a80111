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
  /** Shrinks the text to fit one line. */
  isFitted?: boolean;
  headingLevel?: 1 | 2;
}

export function ThemedText({
  variant = 'body',
  color = 'text',
  isBold,
  isCentered,
  isFitted,
  headingLevel,
  style,
  ...textProps
}: ThemedTextProps) {
  const palette = usePalette();
  const { lineHeight, ...font } = typography[variant];
  return (
    <Text
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      adjustsFontSizeToFit={isFitted}
      numberOfLines={isFitted ? 1 : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        font,
        // With a line height, iOS shrinks fitted text far more than it needs to.
        !isFitted && { lineHeight },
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
