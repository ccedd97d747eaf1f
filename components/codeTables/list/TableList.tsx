import type {ReactElement, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {FlatList} from 'react-native';
import {CARD_GAP, SCREEN_MARGIN} from '../../../assets/theme';
import type {CodeTableSummary} from '../../../domain/codeTables/types';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useAppSelector} from '../../../redux/hooks';
import {selectFavourites} from '../../../redux/slices/favouritesSlice';
import {SectionTitle} from '../../common/SectionTitle';
import {KeyboardAwareList} from '../KeyboardAwareList';
import {TableRow} from './TableRow';

export type TableListItem =
  | {key: string; title: string}
  | {key: string; summary: CodeTableSummary; isFirst: boolean; isLast: boolean};

interface TableListProps {
  summaries: CodeTableSummary[];
  isFiltered: boolean;
  emptyState: ReactElement;
  onOpen: (tableId: string) => void;
  ref: Ref<FlatList<TableListItem>>;
}

/** Lists `summaries` in their order, with the favourites among them pinned at the top. */
export function TableList({
  summaries,
  isFiltered,
  emptyState,
  onOpen,
  ref,
}: TableListProps): ReactElement {
  const {t} = useTranslation();
  const favouriteIds = new Set(
    useAppSelector(selectFavourites).map(({tableId}) => tableId),
  );
  const favourites = summaries.filter(({id}) => favouriteIds.has(id));
  const others = summaries.filter(({id}) => !favouriteIds.has(id));
  const matchCount = isFiltered
    ? t('codeTables.list.matchCount', {count: summaries.length})
    : null;
  const othersTitle =
    favourites.length > 0
      ? t('codeTables.list.otherTables')
      : (matchCount ?? t('codeTables.list.allTables'));
  useAnnouncement(matchCount);

  function renderItem({item}: {item: TableListItem}): ReactElement {
    return 'title' in item ? (
      <View style={styles.title}>
        <SectionTitle>{item.title}</SectionTitle>
      </View>
    ) : (
      <TableRow
        summary={item.summary}
        isFirst={item.isFirst}
        isLast={item.isLast}
        onOpen={onOpen}
      />
    );
  }

  return (
    <KeyboardAwareList
      ref={ref}
      data={[
        ...createSectionItems(t('codeTables.list.favourites'), favourites),
        ...createSectionItems(othersTitle, others),
      ]}
      renderItem={renderItem}
      ListEmptyComponent={<View style={styles.emptyState}>{emptyState}</View>}
      contentContainerStyle={styles.content}
    />
  );
}

function createSectionItems(
  title: string,
  summaries: CodeTableSummary[],
): TableListItem[] {
  const rows = summaries.map((summary, index) => ({
    key: summary.id,
    summary,
    isFirst: index === 0,
    isLast: index === summaries.length - 1,
  }));
  return rows.length > 0 ? [{key: title, title}, ...rows] : [];
}

const styles = StyleSheet.create({
  content: {paddingTop: 6, paddingBottom: CARD_GAP},
  title: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: 10},
  emptyState: {paddingHorizontal: SCREEN_MARGIN, paddingTop: 4},
});
