import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { TabScreen } from '../../components/layout/TabScreen';
import type { TabRoutes } from '../../navigation/routes';
import { layoutStyles } from '../../themes/layout-styles';
import { NameSearch } from './NameSearch';
import { NumberSearch } from './NumberSearch';

const SEARCH_MODES = ['number', 'name'] as const;
type SearchMode = (typeof SEARCH_MODES)[number];

function SearchModes({ autoFocus }: { autoFocus: boolean }) {
  const { t } = useTranslation();
  const [mode, setMode] = useState<SearchMode>('number');
  const [numberText, setNumberText] = useState('');
  const [nameText, setNameText] = useState('');
  return (
    <>
      <View style={layoutStyles.toolbar}>
        <SegmentedControl
          label={t('search.mode')}
          options={SEARCH_MODES}
          value={mode}
          getOptionLabel={option => t(`search.${option}`)}
          onChange={setMode}
        />
      </View>
      {mode === 'number' ? (
        <NumberSearch
          text={numberText}
          autoFocus={autoFocus}
          onChangeText={setNumberText}
        />
      ) : (
        <NameSearch text={nameText} onChangeText={setNameText} />
      )}
    </>
  );
}

export function SearchScreen({
  route,
}: BottomTabScreenProps<TabRoutes, 'Search'>) {
  const { t } = useTranslation();
  const resetKey = route.params?.resetKey;
  return (
    <TabScreen title={t('tab.Search')}>
      <SearchModes key={resetKey} autoFocus={resetKey !== undefined} />
    </TabScreen>
  );
}
