import {useScrollToTop} from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import type {FlatList} from 'react-native';
import {loadCodeTableIndex} from '../assets/code-tables/loader';
import {SCREEN_MARGIN} from '../assets/theme';
import {CategoryFilter} from '../components/codeTables/list/CategoryFilter';
import {NoTablesFound} from '../components/codeTables/list/NoTablesFound';
import {TableList} from '../components/codeTables/list/TableList';
import type {TableListItem} from '../components/codeTables/list/TableList';
import {Button} from '../components/common/Button';
import {Screen} from '../components/common/Screen';
import {SearchField} from '../components/common/SearchField';
import {
  createTableSearchIndex,
  searchTables,
} from '../domain/codeTables/tableSearch';
import type {CodeTableCategory} from '../domain/codeTables/types';
import {useLanguage} from '../hooks/useLanguage';
import type {CodeTablesScreenProps} from '../navigation/CodeTablesNavigator';

/** Ends the header behind the search field. */
const HEADER_OVERLAP = 24;

export function CodeTableListScreen({
  navigation,
  route,
}: CodeTablesScreenProps<'CodeTableList'>): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const category = route.params?.category;
  const [query, setQuery] = useState('');
  const searchIndex = useMemo(
    () => createTableSearchIndex(loadCodeTableIndex(), language),
    [language],
  );
  // The field shows a keystroke first; drawing the new rows follows at a lower priority.
  const deferredQuery = useDeferredValue(query);
  const queryMatches = searchTables(searchIndex, deferredQuery);
  const matches = category
    ? queryMatches.filter(summary => summary.category === category)
    : queryMatches;

  const listRef = useRef<FlatList<TableListItem>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [deferredQuery, category]);

  const selectCategory = useCallback(
    (nextCategory: CodeTableCategory | undefined) =>
      navigation.setParams({category: nextCategory}),
    [navigation],
  );
  const openTable = useCallback(
    (tableId: string) => {
      Keyboard.dismiss();
      navigation.navigate('CodeTable', {tableId});
    },
    [navigation],
  );

  function openSymbolSearch(): void {
    Keyboard.dismiss();
    navigation.navigate('SymbolSearch');
  }

  function clearFilters(): void {
    setQuery('');
    selectCategory(undefined);
  }

  return (
    <Screen
      title={t('codeTables.list.title')}
      subtitle={t('codeTables.list.subtitle', {tableCount: searchIndex.length})}
      overlap={HEADER_OVERLAP}>
      <View style={styles.searchRow}>
        <View style={styles.searchField}>
          <SearchField
            label={t('codeTables.list.search')}
            value={query}
            onChangeText={setQuery}
          />
        </View>
        <Button
          variant="elevated"
          icon={PenLine}
          label={t('codeTables.list.draw')}
          onPress={openSymbolSearch}
        />
      </View>
      <CategoryFilter value={category} onChange={selectCategory} />
      <TableList
        ref={listRef}
        summaries={matches}
        isFiltered={matches.length < searchIndex.length}
        onOpen={openTable}
        emptyState={
          <NoTablesFound
            hasMatchInOtherCategory={queryMatches.length > 0}
            onClearCategory={() => selectCategory(undefined)}
            onClearFilters={clearFilters}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
  },
  searchField: {flexGrow: 1, flexBasis: 140},
});
