import Trash2 from 'lucide-react-native/icons/trash-2';
import {useDeferredValue, useEffect, useMemo, useReducer} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {HeaderButton} from '../components/common/HeaderButton';
import {ScrollScreen} from '../components/common/ScrollScreen';
import {ColorCodeLinks} from '../components/symbolSearch/ColorCodeLinks';
import {DrawingCard} from '../components/symbolSearch/DrawingCard';
import {DrawingTips} from '../components/symbolSearch/DrawingTips';
import {MatchList} from '../components/symbolSearch/MatchList';
import type {CodeTableCategory} from '../domain/codeTables/types';
import {hasStrokes} from '../domain/symbolSearch/drawing';
import {
  INITIAL_PAD_STATE,
  reducePadState,
} from '../domain/symbolSearch/padState';
import {rankTables} from '../domain/symbolSearch/rankTables';
import {loadShapeIndex} from '../domain/symbolSearch/shapeIndex';
import type {CodeTablesScreenProps} from '../navigation/CodeTablesNavigator';

export function SymbolSearchScreen({
  navigation,
}: CodeTablesScreenProps<'SymbolSearch'>): ReactElement {
  const {t} = useTranslation();
  const [padState, dispatch] = useReducer(reducePadState, INITIAL_PAD_STATE);
  // Deferred, so that a finished stroke is rendered before it is ranked.
  const drawings = useDeferredValue(padState.drawings);
  const matches = useMemo(() => rankTables(drawings), [drawings]);

  useEffect(() => {
    // Loads while the screen slides in, so that the first stroke does not wait.
    const timer = setTimeout(loadShapeIndex, 0);
    return () => clearTimeout(timer);
  }, []);

  function openCategory(category: CodeTableCategory): void {
    // A new list has no search text that could hide the category's tables.
    navigation.reset({routes: [{name: 'CodeTableList', params: {category}}]});
  }

  return (
    <ScrollScreen
      title={t('symbolSearch.title')}
      subtitle={t('symbolSearch.subtitle')}
      onBack={navigation.goBack}
      actions={
        <HeaderButton
          icon={Trash2}
          label={t('symbolSearch.restart')}
          isDisabled={!padState.drawings.some(hasStrokes)}
          onPress={() => dispatch({type: 'clearAll'})}
        />
      }>
      <DrawingCard state={padState} dispatch={dispatch} />
      {matches.length > 0 ? (
        <MatchList
          matches={matches}
          onOpen={tableId => navigation.navigate('CodeTable', {tableId})}
        />
      ) : (
        <DrawingTips />
      )}
      <ColorCodeLinks onOpenCategory={openCategory} />
    </ScrollScreen>
  );
}
