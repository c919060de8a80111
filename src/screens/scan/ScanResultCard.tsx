import { useTranslation } from 'react-i18next';
import { describeLookup } from '../../components/feedback/message-content';
import { SearchIcon, UsersIcon } from '../../components/icons/icons';
import type { LatestLookup } from '../../hooks/use-latest-lookup';
import { useResidentNavigation } from '../../hooks/use-resident-navigation';
import { useSession } from '../../hooks/use-session';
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
  if (!record) {
    return null;
  }

  const message = t('lookup.studentNumber', {
    studentNumber: record.studentNumber,
  });
  if (!lookup.settledRecord) {
    return (
      <LookupStatusCard
        icon={SearchIcon}
        tone="neutral"
        title={t('lookup.running')}
        message={message}
      />
    );
  }
  if (record.state !== 'Resolved') {
    const status = getLookupStatus(record, isSignInRequired);
    return (
      <LookupStatusCard {...describeLookup(t, status)} message={message} />
    );
  }

  const openRecord = () => openScanRecord(record, 'Scan');
  if (record.entryId) {
    return (
      <ResidentSummaryCard entryId={record.entryId} onPress={openRecord} />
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
