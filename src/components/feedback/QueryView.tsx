import type { SerializedError } from '@reduxjs/toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/use-announcement';
import {
  useRefetchWhenStale,
  type RefetchableQuery,
} from '../../hooks/use-refetch-when-stale';
import type { ApiFailure } from '../../services/api/api-result';
import type { ApiErrorKind } from '../../services/api/resident-api';
import { layoutStyles } from '../../themes/layout-styles';
import { PillButton } from '../buttons/PillButton';
import { WifiOffIcon } from '../icons/icons';
import { describeFailure, type MessageContent } from './message-content';
import { MessageView } from './MessageView';
import { Notice } from './Notice';

/** These have no Retry, and they also withdraw data that was loaded earlier. */
const PERMANENT_ERROR_KINDS: ApiErrorKind[] = [
  'unauthorized',
  'forbidden',
  'notFound',
];

export interface QueryState<Data> extends RefetchableQuery {
  currentData?: Data;
  error?: ApiFailure | SerializedError;
  isFetching: boolean;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton: ReactNode;
  forbiddenContent?: MessageContent;
  children(data: Data): ReactNode;
}

function getErrorKind({
  error,
  isFetching,
}: QueryState<unknown>): ApiErrorKind | undefined {
  if (!error || isFetching) {
    return undefined;
  }
  return 'kind' in error ? error.kind : 'network';
}

/** Renders the loading, error or loaded state of a backend query. */
export function QueryView<Data>({
  query,
  skeleton,
  forbiddenContent,
  children,
}: QueryViewProps<Data>) {
  const { t } = useTranslation();
  const { currentData, refetch } = query;
  const errorKind = getErrorKind(query);
  useRefetchWhenStale(query);
  useAnnouncement(errorKind && describeFailure(t, errorKind).title);

  if (errorKind === 'forbidden' && forbiddenContent) {
    return <MessageView {...forbiddenContent} />;
  }
  if (errorKind && PERMANENT_ERROR_KINDS.includes(errorKind)) {
    return <MessageView {...describeFailure(t, errorKind)} />;
  }
  if (currentData === undefined) {
    return errorKind ? (
      <MessageView {...describeFailure(t, errorKind)}>
        <PillButton label={t('action.retry')} onPress={() => refetch()} />
      </MessageView>
    ) : (
      skeleton
    );
  }
  return (
    <>
      {errorKind && (
        <View style={layoutStyles.toolbar}>
          <Notice
            icon={WifiOffIcon}
            tone="warning"
            title={t('staleData.title')}
            message={t('staleData.message')}
            onPress={() => refetch()}
          />
        </View>
      )}
      {children(currentData)}
    </>
  );
}
