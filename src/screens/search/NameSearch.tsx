import { MAX_NAME_QUERY_LENGTH } from '@foyer/core';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { MessageView } from '../../components/feedback/MessageView';
import { UserSearchIcon } from '../../components/icons/icons';
import { SearchField } from '../../components/inputs/SearchField';
import { useSession } from '../../hooks/use-session';
import { useSearchResidentsByNameQuery } from '../../redux/backend-queries';
import { createNameSearchRequest } from '../../services/search/create-name-search-request';
import { layoutStyles } from '../../themes/layout-styles';
import { NameResults } from './NameResults';

const DEBOUNCE_DELAY_MS = 300;

interface NameSearchProps {
  text: string;
  onChangeText(text: string): void;
}

function isTooLong(query: string): boolean {
  return query.length > MAX_NAME_QUERY_LENGTH;
}

export function NameSearch({ text, onChangeText }: NameSearchProps) {
  const { t } = useTranslation();
  const { nicknameSetEnabled } = useSession().institution;
  const [query] = useDebounce(text.trim(), DEBOUNCE_DELAY_MS);
  const request = useMemo(
    () =>
      isTooLong(query)
        ? null
        : createNameSearchRequest(query, nicknameSetEnabled),
    [nicknameSetEnabled, query],
  );
  const { isFetching } = useSearchResidentsByNameQuery(request ?? skipToken);

  return (
    <>
      <View style={layoutStyles.toolbar}>
        <SearchField
          label={t('search.nameField')}
          autoFocus
          isLoading={isFetching}
          value={text}
          errorMessage={
            isTooLong(query)
              ? t('search.nameTooLong', { count: MAX_NAME_QUERY_LENGTH })
              : undefined
          }
          onChangeText={onChangeText}
        />
      </View>
      {request ? (
        <NameResults request={request} onChooseSuggestion={onChangeText} />
      ) : (
        <MessageView
          icon={UserSearchIcon}
          tone="success"
          title={t('search.nameHintTitle')}
          message={t('search.nameHintMessage')}
        />
      )}
    </>
  );
}
