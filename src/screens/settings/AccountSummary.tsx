import { View } from 'react-native';
import { Avatar } from '../../components/images/Avatar';
import { Caption } from '../../components/text/Caption';
import { ThemedText } from '../../components/text/ThemedText';
import { useSession } from '../../hooks/use-session';
import { radii, sizes, spacing } from '../../themes/metrics';
import { createThemedStyles } from '../../themes/theme-context';

export function AccountSummary() {
  const styles = useStyles();
  const { userDisplayName, institution } = useSession();
  return (
    <View accessible style={styles.summary}>
      <View style={styles.ring}>
        <Avatar name={userDisplayName} size={sizes.avatarLarge} />
      </View>
      <ThemedText variant="heading" isCentered>
        {userDisplayName}
      </ThemedText>
      <Caption isCentered>{institution.name}</Caption>
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  summary: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  ring: {
    alignSelf: 'center',
    marginBottom: spacing.sm,
    padding: spacing.xs,
    borderWidth: sizes.focusBorder,
    borderColor: palette.primary,
    borderRadius: radii.pill,
  },
}));
