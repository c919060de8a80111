import { skipToken } from '@reduxjs/toolkit/query/react';
import { useTranslation } from 'react-i18next';
import { describeLookup } from '../../components/feedback/message-content';
import { SearchIcon, UsersIcon } from '../../components/icons/icons';
import type { LatestLookup } from '../../hooks/use-latest-lookup';
import { useResidentNavigation } from '../../hooks/use-resident-navigation';
import { useSession } from '../../hooks/use-session';
import { useGetResidentQuery } from '../../redux/backend-queries';
import { selectScanRecord } from '../../redux/slices/scans-slice';
import { useStoreSelector } from '../../redux/store-hooks';
import { getLookupStatus } from '../../services/queue/lookup-status';
import { LookupStatusCard } from './LookupStatusCard';
import { ResidentSummaryCard } from './ResidentSummaryCard';

export function ScanResultCard({ lookup }: { lookup: LatestLookup }) {
  const { t } = useTranslation();
  const { openScanRecord } = useResidentNavigation();
  const isSignInRequired = useSession().isExpired;
  const record = useStoreSelector(state =>
    selectScanRecord(state, lookup.recordId),
  );
  const entryId = record?.state === 'Resolved' ? record.entryId : undefined;
  const { currentData: resident } = useGetResidentQuery(entryId ?? skipToken);
  if (!record) {
    return null;
  }

  if (record.state !== 'Resolved') {
    const message = t('lookup.studentNumber', {
      studentNumber: record.studentNumber,
    });
    return lookup.settledRecord ? (
      <LookupStatusCard
        {...describeLookup(t, getLookupStatus(record, isSignInRequired))}
        message={message}
      />
    ) : (
      <LookupStatusCard
        icon={SearchIcon}
        tone="neutral"
        title={t('lookup.running')}
        message={message}
      />
    );
  }

  const openRecord = () => openScanRecord(record, 'Scan');
  if (entryId) {
    return (
      resident && (
        <ResidentSummaryCard resident={resident} onPress={openRecord} />
      )
    );
  }
  return (
    <LookupStatusCard
      icon={UsersIcon}
      tone="warning"
      title={t('lookup.matchCount', { count: record.matchCount })}
      message={t('lookup.chooseMatch')}
      onPress={openRecord}
    />
  );
}
