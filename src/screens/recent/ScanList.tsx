import { isSameDay } from 'date-fns/isSameDay';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItemInfo } from 'react-native';
import { SectionHeading } from '../../components/text/SectionHeading';
import { useToday } from '../../hooks/use-today';
import { formatDay } from '../../services/format/dates';
import type { ScanRecord } from '../../services/storage/stored-schemas';
import { ScanRow } from './ScanRow';

/** In screen heights: the visible rows and one screen on each side. */
const RENDER_WINDOW_SIZE = 3;

function formatDayHeading(t: TFunction, timestamp: number): string {
  if (isToday(timestamp)) {
    return t('recent.today');
  }
  return isYesterday(timestamp) ? t('recent.yesterday') : formatDay(timestamp);
}

export function ScanList({ records }: { records: ScanRecord[] }) {
  const { t } = useTranslation();
  const today = useToday();

  // Each row decides its own heading, so that a new scan does not regroup thousands of records.
  function renderRecord({
    item: record,
    index,
  }: ListRenderItemInfo<ScanRecord>) {
    const previousRecord = records[index - 1];
    const isFirstOfDay =
      !previousRecord || !isSameDay(previousRecord.scannedAt, record.scannedAt);
    return (
      <>
        {isFirstOfDay && (
          <SectionHeading title={formatDayHeading(t, record.scannedAt)} />
        )}
        <ScanRow record={record} />
      </>
    );
  }

  return (
    <FlatList
      data={records}
      extraData={today}
      renderItem={renderRecord}
      windowSize={RENDER_WINDOW_SIZE}
    />
  );
}
