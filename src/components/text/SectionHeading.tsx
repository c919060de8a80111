import { StyleSheet } from 'react-native';
import { spacing } from '../../themes/metrics';
import { Caption } from './Caption';

export function SectionHeading({ title }: { title: string }) {
  return (
    <Caption headingLevel={2} isBold style={styles.heading}>
      {title}
    </Caption>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
