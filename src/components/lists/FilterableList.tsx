import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { filterByName } from '../../services/format/filter-by-name';
import { layoutStyles } from '../../themes/layout-styles';
import { ListSkeleton } from '../feedback/ListSkeleton';
import type { MessageContent } from '../feedback/message-content';
import { MessageView } from '../feedback/MessageView';
import { QueryView, type QueryState } from '../feedback/QueryView';
import { SearchXIcon } from '../icons/icons';
import { SearchField } from '../inputs/SearchField';
import { KEYBOARD_SCROLL_PROPS } from './keyboard-scroll-props';

interface FilterableListProps<Item> {
  query: QueryState<Item[]>;
  filterLabel: string;
  noMatchTitle: string;
  emptyContent: MessageContent;
  header?: ReactElement;
  renderRow(item: Item): ReactElement;
}

export function FilterableList<Item extends { id: string; name: string }>({
  query,
  filterLabel,
  noMatchTitle,
  emptyContent,
  header,
  renderRow,
}: FilterableListProps<Item>) {
  const { t } = useTranslation();
  const [filterText, setFilterText] = useState('');

  function renderItems(items: Item[]) {
    if (items.length === 0) {
      return <MessageView {...emptyContent} />;
    }
    const matchingItems = filterByName(items, filterText);
    if (matchingItems.length === 0) {
      return (
        <MessageView
          icon={SearchXIcon}
          tone="neutral"
          title={noMatchTitle}
          message={t('filter.noMatchMessage')}
        />
      );
    }
    return (
      <FlatList
        {...KEYBOARD_SCROLL_PROPS}
        data={matchingItems}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={header}
      />
    );
  }

  return (
    <>
      <View style={layoutStyles.toolbar}>
        <SearchField
          label={filterLabel}
          value={filterText}
          onChangeText={setFilterText}
        />
      </View>
      <QueryView query={query} skeleton={<ListSkeleton />}>
        {renderItems}
      </QueryView>
    </>
  );
}
