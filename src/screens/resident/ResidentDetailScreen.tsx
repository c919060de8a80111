import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { PillButton } from '../../components/buttons/PillButton';
import { FlagIcon, ScanBarcodeIcon } from '../../components/icons/icons';
import { StackScreen } from '../../components/layout/StackScreen';
import type { RootScreenProps } from '../../navigation/routes';
import { selectScanRecord } from '../../redux/slices/scans-slice';
import { useStoreDispatch, useStoreSelector } from '../../redux/store-hooks';
import { toggleScanFlag } from '../../redux/thunks/recent-scans';
import { layoutStyles } from '../../themes/layout-styles';
import { ResidentProfile } from './ResidentProfile';
import { ResidentQueryView } from './ResidentQueryView';

export function ResidentDetailScreen({
  navigation,
  route,
}: RootScreenProps<'ResidentDetail'>) {
  const { entryId, scanRecordId, origin } = route.params;
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const record = useStoreSelector(state =>
    selectScanRecord(state, scanRecordId),
  );

  const flagButton = record && (
    <IconButton
      icon={FlagIcon}
      color={record.flagged ? 'warning' : 'text'}
      isFilled={record.flagged}
      label={t(record.flagged ? 'action.unflag' : 'action.flag')}
      onPress={() => dispatch(toggleScanFlag(record))}
    />
  );

  return (
    <StackScreen title={t('resident.title')} action={flagButton}>
      <ResidentQueryView entryId={entryId}>
        {resident => <ResidentProfile resident={resident} />}
      </ResidentQueryView>
      {origin === 'Scan' && (
        <View style={layoutStyles.footer}>
          <PillButton
            icon={ScanBarcodeIcon}
            label={t('resident.scanNext')}
            onPress={() => navigation.popToTop()}
          />
        </View>
      )}
    </StackScreen>
  );
}
