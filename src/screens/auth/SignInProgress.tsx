import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ThemedText } from '../../components/text/ThemedText';
import { spacing } from '../../themes/metrics';
import { usePalette } from '../../themes/theme-context';

/** Covers its parent. */
export function SignInProgress({ label }: { label: string }) {
  const palette = usePalette();
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.progress,
        { backgroundColor: palette.background },
      ]}
    >
      <ActivityIndicator aria-hidden size="large" color={palette.success} />
      <ThemedText color="textMuted">{label}</ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
});
