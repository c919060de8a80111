import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextButton } from '../../components/buttons/TextButton';
import { MessageView } from '../../components/feedback/MessageView';
import { FlagIcon, HistoryIcon, TrashIcon } from '../../components/icons/icons';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { TabScreen } from '../../components/layout/TabScreen';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { useFocusedSelector } from '../../hooks/use-focused-selector';
import {
  selectFlaggedRecords,
  selectScanCount,
  selectScanRecords,
} from '../../redux/slices/scans-slice';
import { useStoreDispatch } from '../../redux/store-hooks';
import { clearScans } from '../../redux/thunks/recent-scans';
import { layoutStyles } from '../../themes/layout-styles';
import { ScanList } from './ScanList';

const FILTER_NAMES = ['all', 'flagged'] as const;
const FILTERS = {
  all: { selectRecords: selectScanRecords, emptyIcon: HistoryIcon },
  flagged: { selectRecords: selectFlaggedRecords, emptyIcon: FlagIcon },
};

export function RecentScreen() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const [filterName, setFilterName] = useState<keyof typeof FILTERS>('all');
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const scanCount = useFocusedSelector(selectScanCount);
  const records = useFocusedSelector(FILTERS[filterName].selectRecords);

  function confirmClear() {
    setIsConfirmingClear(false);
    dispatch(clearScans());
  }

  return (
    <TabScreen
      title={t('tab.Recent')}
      action={
        scanCount > 0 && (
          <TextButton
            label={t('recent.clearAll')}
            onPress={() => setIsConfirmingClear(true)}
          />
        )
      }
    >
      <View style={layoutStyles.toolbar}>
        <SegmentedControl
          label={t('recent.filter')}
          options={FILTER_NAMES}
          value={filterName}
          getOptionLabel={option => t(`recent.${option}`)}
          onChange={setFilterName}
        />
      </View>
      {records.length > 0 ? (
        <ScanList key={filterName} records={records} />
      ) : (
        <MessageView
          icon={FILTERS[filterName].emptyIcon}
          tone="success"
          title={t(`recent.${filterName}EmptyTitle`)}
          message={t(`recent.${filterName}EmptyMessage`)}
        />
      )}
      {isConfirmingClear && (
        <ConfirmDialog
          icon={TrashIcon}
          title={t('recent.clearTitle')}
          message={t('recent.clearMessage')}
          confirmLabel={t('recent.deleteScans', { count: scanCount })}
          onConfirm={confirmClear}
          onCancel={() => setIsConfirmingClear(false)}
        />
      )}
    </TabScreen>
  );
}
