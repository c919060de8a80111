import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ThemedText } from '../../components/text/ThemedText';
import { useIsShortScreen } from '../../hooks/use-is-short-screen';
import type { LatestLookup } from '../../hooks/use-latest-lookup';
import { useSession } from '../../hooks/use-session';
import { sizes, spacing } from '../../themes/metrics';
import { ScanResultCard } from './ScanResultCard';

interface ScanFeedbackProps {
  latestLookup: LatestLookup | null;
}

export function ScanFeedback({ latestLookup }: ScanFeedbackProps) {
  const { t } = useTranslation();
  const { userDisplayName } = useSession();
  const isShortScreen = useIsShortScreen();
  // Reserves the result card's space, so that the outline stays still when it appears.
  const minHeight = isShortScreen
    ? sizes.scanFeedbackShort
    : sizes.scanFeedback;
  return (
    <ScrollView
      tabIndex={0}
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, { minHeight }]}
    >
      {!(isShortScreen && latestLookup) && (
        <View>
          <ThemedText headingLevel={1} variant="row" isCentered>
            {t('scan.instruction')}
          </ThemedText>
          <ThemedText variant="caption" isCentered numberOfLines={1}>
            {t('scan.signedInAs', { name: userDisplayName })}
          </ThemedText>
        </View>
      )}
      {latestLookup && (
        <ScanResultCard key={latestLookup.recordId} lookup={latestLookup} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
});
