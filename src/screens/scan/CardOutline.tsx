import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { sizes } from '../../themes/metrics';
import { usePalette } from '../../themes/theme-context';

const VIEW_BOX_WIDTH = 390;
const VIEW_BOX_HEIGHT = 236;

/** Far above the bottom panel's 1, so that on a short screen the outline shrinks first. */
const SHRINK_FACTOR = 1000;

/** A rectangle larger than any screen, with a 350 × 220 hole: the proportions of an ID card. */
const SCRIM_PATH =
  'M-1000-1000H1400V1400H-1000Z' +
  'M38 8H352a18 18 0 0 1 18 18V210a18 18 0 0 1-18 18H38a18 18 0 0 1-18-18V26a18 18 0 0 1 18-18Z';

const CORNERS_PATH =
  'M20 56V26a18 18 0 0 1 18-18H68' +
  'M322 8H352a18 18 0 0 1 18 18V56' +
  'M370 180V210a18 18 0 0 1-18 18H322' +
  'M68 228H38a18 18 0 0 1-18-18V180';

export function CardOutline() {
  const palette = usePalette();
  const height =
    (useWindowDimensions().width * VIEW_BOX_HEIGHT) / VIEW_BOX_WIDTH;
  return (
    <View aria-hidden style={[styles.outline, { height }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
      >
        <Path d={SCRIM_PATH} fill={palette.scrim} fillRule="evenodd" />
        <Path
          d={CORNERS_PATH}
          fill="none"
          stroke={palette.primary}
          strokeWidth={sizes.stripe}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { flexShrink: SHRINK_FACTOR, minHeight: sizes.minCardOutline },
});
