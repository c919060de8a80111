import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { ThemedText } from '../../components/text/ThemedText';
import { radii, spacing } from '../../themes/metrics';
import { createThemedStyles } from '../../themes/theme-context';

interface SuggestionRowProps {
  suggestions: string[];
  onChoose(suggestion: string): void;
}

export function SuggestionRow({ suggestions, onChoose }: SuggestionRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.row}
    >
      <ThemedText color="textMuted">{t('search.didYouMean')}</ThemedText>
      {suggestions.map(name => (
        <Touchable
          key={name}
          aria-label={t('search.suggestionLabel', { name })}
          onPress={() => onChoose(name)}
          style={styles.target}
        >
          <View style={styles.chip}>
            <ThemedText color="success" isBold>
              {name}
            </ThemedText>
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(palette => ({
  row: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  target: { justifyContent: 'center', borderRadius: radii.pill },
  chip: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: palette.input,
  },
}));
