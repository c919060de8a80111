import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HistoryIcon } from '../../components/icons/icons';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { Caption } from '../../components/text/Caption';
import { SectionHeading } from '../../components/text/SectionHeading';
import { selectSettings } from '../../redux/slices/settings-slice';
import { useStoreDispatch, useStoreSelector } from '../../redux/store-hooks';
import {
  changeRetention,
  findExpiredScanIds,
} from '../../redux/thunks/recent-scans';
import {
  RETENTION_OPTIONS,
  type RetentionDays,
} from '../../services/storage/stored-schemas';
import { layoutStyles } from '../../themes/layout-styles';

interface RetentionChange {
  days: RetentionDays;
  expiredCount: number;
}

export function RetentionSetting() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { retentionDays } = useStoreSelector(selectSettings);
  const [unconfirmedChange, setUnconfirmedChange] =
    useState<RetentionChange | null>(null);
  const formatPeriod = (days: RetentionDays) =>
    t('settings.days', { count: days });

  function applyRetention(days: RetentionDays) {
    setUnconfirmedChange(null);
    dispatch(changeRetention(days));
  }

  function requestRetention(days: RetentionDays) {
    const expiredCount = dispatch(findExpiredScanIds(days)).length;
    if (expiredCount > 0) {
      setUnconfirmedChange({ days, expiredCount });
    } else {
      applyRetention(days);
    }
  }

  return (
    <>
      <SectionHeading title={t('settings.retention')} />
      <View style={layoutStyles.toolbar}>
        <SegmentedControl
          label={t('settings.retention')}
          options={RETENTION_OPTIONS}
          value={retentionDays}
          getOptionLabel={formatPeriod}
          onChange={requestRetention}
        />
        <Caption>{t('settings.retentionNote')}</Caption>
      </View>
      {unconfirmedChange && (
        <ConfirmDialog
          icon={HistoryIcon}
          title={t('settings.shortenTitle', {
            period: formatPeriod(unconfirmedChange.days),
          })}
          message={t('settings.shortenMessage')}
          confirmLabel={t('recent.deleteScans', {
            count: unconfirmedChange.expiredCount,
          })}
          onConfirm={() => applyRetention(unconfirmedChange.days)}
          onCancel={() => setUnconfirmedChange(null)}
        />
      )}
    </>
  );
}
