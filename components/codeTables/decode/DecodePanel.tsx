import {useState} from 'react';
import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {CARD_GAP, SCREEN_MARGIN} from '../../../assets/theme';
import {useDecodedMessage} from '../../../hooks/useDecodedMessage';
import {Card} from '../../common/Card';
import type {ModePanelProps} from '../ModePanelProps';
import {TableCredit, TableNotes} from '../TableNotes';
import {DecodedOutput} from './DecodedOutput';
import {EditKeys} from './EditKeys';
import {SymbolKeyboard} from './SymbolKeyboard';

/** In a lower key area, notes above the keys would push every key out of view. */
const MIN_HEIGHT_FOR_LEADING_NOTES = 200;

/** The symbol keys, which scroll between the fixed output and the fixed edit keys. */
export function DecodePanel({
  table,
  contentWidth,
  modeSwitch,
  credit,
}: ModePanelProps): ReactElement {
  const editor = useDecodedMessage(table);
  const [hasLeadingNotes, setHasLeadingNotes] = useState(true);
  return (
    <>
      <Card style={styles.outputCard}>
        {modeSwitch}
        <DecodedOutput
          table={table}
          message={editor.message}
          onReplaceLast={editor.replaceLastKeyPress}
        />
      </Card>
      <ScrollView
        onLayout={({nativeEvent: {layout}}) =>
          setHasLeadingNotes(layout.height >= MIN_HEIGHT_FOR_LEADING_NOTES)
        }
        contentContainerStyle={styles.keys}>
        {hasLeadingNotes && <TableNotes table={table} />}
        <SymbolKeyboard
          table={table}
          width={contentWidth}
          onKeyPress={editor.appendKeyPress}
        />
        {!hasLeadingNotes && <TableNotes table={table} />}
        {credit ? <TableCredit credit={credit} /> : null}
      </ScrollView>
      <EditKeys
        isEmpty={editor.message.tokens.length === 0}
        onSpace={() => editor.appendKeyPress({symbol: null})}
        onBackspace={editor.removeLastKeyPress}
        onClear={editor.clearMessage}
        onUndoClear={editor.undoClear}
      />
    </>
  );
}

const styles = StyleSheet.create({
  outputCard: {
    gap: 8,
    marginHorizontal: SCREEN_MARGIN,
    padding: 12,
    paddingBottom: 6,
  },
  keys: {
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: CARD_GAP,
    paddingBottom: 4,
  },
});
