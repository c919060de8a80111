import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/icons/Icon';
import { BuildingIcon } from '../../components/icons/icons';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { TabScreen } from '../../components/layout/TabScreen';
import { ListRow } from '../../components/lists/ListRow';
import { Caption } from '../../components/text/Caption';
import { SectionHeading } from '../../components/text/SectionHeading';
import { useDependencies } from '../../hooks/use-dependencies';
import { useRootNavigation } from '../../hooks/use-root-navigation';
import {
  selectSettings,
  settingsChanged,
} from '../../redux/slices/settings-slice';
import { useStoreDispatch, useStoreSelector } from '../../redux/store-hooks';
import { THEME_OPTIONS } from '../../services/storage/stored-schemas';
import { layoutStyles } from '../../themes/layout-styles';
import { AccountSummary } from './AccountSummary';
import { RetentionSetting } from './RetentionSetting';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { appVersion } = useDependencies();
  const navigation = useRootNavigation();
  const dispatch = useStoreDispatch();
  const { theme, assignedBuildingName } = useStoreSelector(selectSettings);

  return (
    <TabScreen title={t('tab.Settings')}>
      <ScrollView>
        <AccountSummary />
        <SectionHeading title={t('settings.theme')} />
        <View style={layoutStyles.toolbar}>
          <SegmentedControl
            label={t('settings.theme')}
            options={THEME_OPTIONS}
            value={theme}
            getOptionLabel={option => t(`settings.themeOption.${option}`)}
            onChange={option => dispatch(settingsChanged({ theme: option }))}
          />
        </View>
        <RetentionSetting />
        <ListRow
          title={t('myBuilding.title')}
          leading={<Icon icon={BuildingIcon} />}
          trailing={
            <Caption numberOfLines={1} style={styles.value}>
              {assignedBuildingName ?? t('myBuilding.notSet')}
            </Caption>
          }
          onPress={() => navigation.navigate('MyBuilding')}
        />
        <SignOutRow />
        <View style={layoutStyles.footer}>
          <Caption>{t('settings.about')}</Caption>
          <Caption>{t('settings.version', { version: appVersion })}</Caption>
        </View>
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '36%' } });
