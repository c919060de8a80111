import type { NameSearchRequest } from '@foyer/core';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { ListSkeleton } from '../../components/feedback/ListSkeleton';
import { QueryView } from '../../components/feedback/QueryView';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useSearchResidentsByNameQuery } from '../../redux/backend-queries';
import { layoutStyles } from '../../themes/layout-styles';
import { radii, spacing } from '../../themes/metrics';
import { createThemedStyles, usePalette } from '../../themes/theme-context';
import { NameResultList } from './NameResultList';

interface NameResultsProps {
  request: NameSearchRequest;
  onChooseSuggestion(suggestion: string): void;
}

export function NameResults({ request, onChooseSuggestion }: NameResultsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const query = useSearchResidentsByNameQuery(request);
  const { currentData, data, isFetching } = query;
  useAnnouncement(
    currentData &&
      t('search.resultCount', { count: currentData.residents.length }),
  );

  // Earlier residents stay while the next search loads; an earlier "No residents match" does not.
  const earlierResult = isFetching && data?.residents.length ? data : undefined;

  return (
    <View style={layoutStyles.fill}>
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
      {earlierResult && (
        <View style={styles.spinner}>
          <ActivityIndicator
            aria-label={t('loading')}
            color={palette.success}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  spinner: {
    position: 'absolute',
    end: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: palette.background,
  },
}));
