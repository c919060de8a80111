import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Icon } from '../../components/icons/Icon';
import {
  BuildingIcon,
  ChevronDownIcon,
  ClockIcon,
} from '../../components/icons/icons';
import { ThemedText } from '../../components/text/ThemedText';
import { useRootNavigation } from '../../hooks/use-root-navigation';
import { selectWaitingCount } from '../../redux/slices/scans-slice';
import { selectSettings } from '../../redux/slices/settings-slice';
import { useStoreSelector } from '../../redux/store-hooks';
import { layoutStyles } from '../../themes/layout-styles';
import { radii, sizes, spacing } from '../../themes/metrics';
import { createThemedStyles } from '../../themes/theme-context';

export function ScanStatusPills() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const { assignedBuildingName } = useStoreSelector(selectSettings);
  const waitingCount = useStoreSelector(selectWaitingCount);

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t('scan.buildingLabel', {
          name: assignedBuildingName ?? t('myBuilding.notSet'),
        })}
        onPress={() => navigation.navigate('MyBuilding')}
        style={[styles.pill, layoutStyles.shrink]}
      >
        <Icon icon={BuildingIcon} size={sizes.iconSmall} />
        <ThemedText isBold numberOfLines={1} style={layoutStyles.shrink}>
          {assignedBuildingName ?? t('myBuilding.title')}
        </ThemedText>
        {waitingCount === 0 && (
          <Icon icon={ChevronDownIcon} size={sizes.iconSmall} />
        )}
      </Touchable>
      {waitingCount > 0 && (
        <Touchable
          onPress={() => navigation.navigate('Tabs', { screen: 'Recent' })}
          style={styles.pill}
        >
          <Icon icon={ClockIcon} color="warning" size={sizes.iconSmall} />
          <ThemedText color="warning" isBold>
            {t('scan.waiting', { count: waitingCount })}
          </ThemedText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: palette.secondaryButton,
  },
}));
