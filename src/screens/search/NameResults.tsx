import type { NameSearchRequest } from '@foyer/core';
import { useTranslation } from 'react-i18next';
import { ListSkeleton } from '../../components/feedback/ListSkeleton';
import { QueryView } from '../../components/feedback/QueryView';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useSearchResidentsByNameQuery } from '../../redux/backend-queries';
import { NameResultList } from './NameResultList';

interface NameResultsProps {
  request: NameSearchRequest;
  onChooseSuggestion(suggestion: string): void;
}

export function NameResults({ request, onChooseSuggestion }: NameResultsProps) {
  const { t } = useTranslation();
  const query = useSearchResidentsByNameQuery(request);
  const { currentData, data, isFetching } = query;
  useAnnouncement(
    currentData &&
      t('search.resultCount', { count: currentData.residents.length }),
  );

  // Earlier residents stay while the next search loads; an earlier "No residents match" does not.
  const earlierResult = isFetching && data?.residents.length ? data : undefined;

  return (
    <QueryView
      query={{ ...query, currentData: currentData ?? earlierResult }}
      skeleton={<ListSkeleton />}
    >
      {result => (
        <NameResultList
          result={result}
          onChooseSuggestion={onChooseSuggestion}
        />
      )}
    </QueryView>
  );
}
