import { View } from 'react-native';
import { radii, spacing } from '../../themes/metrics';
import { createThemedStyles } from '../../themes/theme-context';
import { Touchable } from '../buttons/Touchable';
import { ThemedText } from '../text/ThemedText';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  getOptionLabel(option: Value): string;
  onChange(option: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <ThemedText
                color={isSelected ? 'text' : 'textMuted'}
                isBold={isSelected}
                isCentered
                isFitted
              >
                {getOptionLabel(option)}
              </ThemedText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.pill,
    backgroundColor: palette.input,
  },
  segment: { flex: 1, padding: spacing.xs, borderRadius: radii.pill },
  thumb: { flexGrow: 1, justifyContent: 'center', borderRadius: radii.pill },
  selectedThumb: {
    backgroundColor: palette.selection,
    boxShadow: `0 1px 3px ${palette.shadow}`,
  },
}));
