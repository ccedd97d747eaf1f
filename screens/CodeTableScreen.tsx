import {useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {loadCodeTable, loadCodeTableIndex} from '../assets/code-tables/loader';
import {SCREEN_MARGIN} from '../assets/theme';
import {DecodePanel} from '../components/codeTables/decode/DecodePanel';
import {EncodePanel} from '../components/codeTables/encode/EncodePanel';
import {FavouriteButton} from '../components/codeTables/FavouriteButton';
import {hyphenateTableName} from '../components/codeTables/hyphenateTableName';
import {formatCharset} from '../components/codeTables/labels';
import {Screen} from '../components/common/Screen';
import {SegmentedControl} from '../components/common/SegmentedControl';
import {useLanguage} from '../hooks/useLanguage';
import type {CodeTablesScreenProps} from '../navigation/CodeTablesNavigator';

const MODES = ['decode', 'encode'] as const;

export function CodeTableScreen({
  navigation,
  route,
}: CodeTablesScreenProps<'CodeTable'>): ReactElement {
  const {tableId} = route.params;
  const {t} = useTranslation();
  const language = useLanguage();
  const [mode, setMode] = useState<(typeof MODES)[number]>('decode');
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const windowWidth = useWindowDimensions().width;

  const table = loadCodeTable(tableId);
  const [summary] = loadCodeTableIndex().filter(({id}) => id === tableId);
  const name = summary.name[language];
  const categoryName = t(`codeTables.categories.${summary.category}`);
  // On a phone the two widths are equal, so the first frame already has its final layout.
  const bodyWidth = measuredWidth || windowWidth;
  const ModePanel = mode === 'decode' ? DecodePanel : EncodePanel;

  return (
    <Screen
      title={hyphenateTableName(name, language)}
      subtitle={`${categoryName} · ${formatCharset(t, summary.charset)}`}
      onBack={navigation.goBack}
      actions={
        <FavouriteButton
          tableId={tableId}
          name={name}
          outlineColor="onHeader"
        />
      }>
      <View
        onLayout={event => setMeasuredWidth(event.nativeEvent.layout.width)}
        style={styles.body}>
        <ModePanel
          key={tableId}
          table={table}
          contentWidth={bodyWidth - 2 * SCREEN_MARGIN}
          modeSwitch={
            <SegmentedControl
              label={t('codeTables.mode.label')}
              options={MODES.map(value => ({
                value,
                label: t(`codeTables.mode.${value}`),
              }))}
              value={mode}
              onChange={setMode}
            />
          }
          credit={summary.credit}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {flex: 1},
});
