import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../themes/metrics';
import { Skeleton, SkeletonBlock } from './Skeleton';

const TITLE_WIDTHS = ['62%', '48%', '70%', '54%', '44%'] as const;

export function ListSkeleton({ rowCount }: { rowCount?: number }) {
  return (
    <Skeleton>
      {TITLE_WIDTHS.slice(0, rowCount).map(titleWidth => (
        <View key={titleWidth} style={styles.row}>
          <SkeletonBlock
            width={sizes.touchTarget}
            height={sizes.touchTarget}
            borderRadius={radii.pill}
          />
          <View style={styles.lines}>
            <SkeletonBlock width={titleWidth} />
            <SkeletonBlock width="32%" height={spacing.md} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, justifyContent: 'center', gap: spacing.sm },
});
