import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/icons/Icon';
import { BuildingIcon, DoorOpenIcon } from '../../components/icons/icons';
import { Avatar } from '../../components/images/Avatar';
import { Screen } from '../../components/layout/Screen';
import { FilterableList } from '../../components/lists/FilterableList';
import { ListRow } from '../../components/lists/ListRow';
import { ThemedText } from '../../components/text/ThemedText';
import { useIsShortScreen } from '../../hooks/use-is-short-screen';
import type { RootScreenProps } from '../../navigation/routes';
import { useListInstitutionsQuery } from '../../redux/backend-queries';
import { radii, sizes, spacing } from '../../themes/metrics';
import { createThemedStyles } from '../../themes/theme-context';

export function InstitutionPickerScreen({
  navigation,
}: RootScreenProps<'InstitutionPicker'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  const institutionsQuery = useListInstitutionsQuery(undefined);
  return (
    <Screen>
      <View style={styles.introduction}>
        {!isShortScreen && (
          <View style={styles.logo}>
            <Icon icon={DoorOpenIcon} color="onPrimary" size={sizes.logoIcon} />
          </View>
        )}
        <ThemedText headingLevel={1} variant="title" isFitted>
          {t('institutions.title')}
        </ThemedText>
        <ThemedText color="textMuted" isFitted={isShortScreen}>
          {t(
            isShortScreen
              ? 'institutions.shortSubtitle'
              : 'institutions.subtitle',
          )}
        </ThemedText>
      </View>
      <FilterableList
        query={institutionsQuery}
        filterLabel={t('institutions.filter')}
        noMatchTitle={t('institutions.noMatch')}
        emptyContent={{
          icon: BuildingIcon,
          tone: 'neutral',
          title: t('institutions.emptyTitle'),
          message: t('institutions.emptyMessage'),
        }}
        renderRow={({ id, name }) => (
          <ListRow
            title={name}
            leading={<Avatar name={name} />}
            onPress={() => navigation.navigate('SignIn', { institutionId: id })}
          />
        )}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(palette => ({
  introduction: { gap: spacing.sm, padding: spacing.gutter },
  logo: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.logo,
    height: sizes.logo,
    marginTop: spacing.xl,
    marginBottom: spacing.sm,
    borderRadius: radii.dialog,
    backgroundColor: palette.primary,
  },
}));
