import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRootNavigation } from '../../hooks/use-root-navigation';
import { selectWaitingCount } from '../../redux/slices/scans-slice';
import { selectSession } from '../../redux/slices/session-slice';
import { useStoreSelector } from '../../redux/store-hooks';
import { radii, spacing } from '../../themes/metrics';
import { createThemedStyles } from '../../themes/theme-context';
import { LockIcon } from '../icons/icons';
import { Notice } from './Notice';

export function SessionBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const session = useStoreSelector(selectSession);
  const waitingCount = useStoreSelector(selectWaitingCount);
  if (!session?.isExpired) {
    return null;
  }
  return (
    <View style={styles.banner}>
      <Notice
        icon={LockIcon}
        tone="warning"
        title={t('sessionBanner.title')}
        message={t('sessionBanner.message', { count: waitingCount })}
        onPress={() =>
          navigation.navigate('SignIn', {
            institutionId: session.institution.id,
          })
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  banner: {
    marginHorizontal: spacing.gutter,
    marginTop: spacing.sm,
    borderRadius: radii.card,
    // The notice's tint is translucent, and on Scan the camera is behind it.
    backgroundColor: palette.background,
  },
}));
