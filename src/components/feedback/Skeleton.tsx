import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing } from '../../themes/metrics';
import { usePalette } from '../../themes/theme-context';

interface SkeletonProps extends PropsWithChildren {
  style?: StyleProp<ViewStyle>;
}

/** Groups placeholder blocks into one "Loading" element for screen readers. */
export function Skeleton({ style, children }: SkeletonProps) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.skeleton, style]}
    >
      {children}
    </View>
  );
}

export function SkeletonBlock(
  shape: Pick<ViewStyle, 'width' | 'height' | 'borderRadius'>,
) {
  const backgroundColor = usePalette().input;
  return <View style={[styles.block, shape, { backgroundColor }]} />;
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, overflow: 'hidden' },
  block: { height: spacing.lg, borderRadius: radii.card },
});
