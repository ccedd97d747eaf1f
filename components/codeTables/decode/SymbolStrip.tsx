import {useEffect, useRef} from 'react';
import type {ReactElement} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {MAX_FONT_SCALE, TEXT_VARIANTS} from '../../../assets/theme';
import type {MessageToken} from '../../../domain/codeTables/message';
import type {CodeTable} from '../../../domain/codeTables/types';
import {useTheme} from '../../../hooks/useTheme';
import {CaptionedGlyph} from '../CaptionedGlyph';

interface SymbolStripProps {
  table: CodeTable;
  tokens: MessageToken[];
}

const STRIP_GLYPH_HEIGHT = 28;

export function calculateStripHeight(fontScale: number): number {
  const captionHeight =
    TEXT_VARIANTS.caption.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  return STRIP_GLYPH_HEIGHT + captionHeight;
}

/** The tapped symbols in the table's reading direction, scrolled to the caret after the last. */
export function SymbolStrip({table, tokens}: SymbolStripProps): ReactElement {
  const {colors} = useTheme();
  const listRef = useRef<FlatList<MessageToken>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [tokens]);

  function renderToken({item}: {item: MessageToken}): ReactElement {
    return item.kind === 'symbol' ? (
      <CaptionedGlyph
        table={table}
        symbol={item.symbol}
        text={item.text}
        height={STRIP_GLYPH_HEIGHT}
      />
    ) : (
      <View style={styles.space} />
    );
  }

  // Screen readers get the decoded text instead. The list starts at the last token, so that
  // showing it needs no measurement of the tokens before it.
  return (
    <View aria-hidden>
      <FlatList
        ref={listRef}
        horizontal
        inverted={!table.isRightToLeft}
        data={[...tokens].reverse()}
        keyExtractor={(_token, index) => String(tokens.length - index)}
        renderItem={renderToken}
        ListHeaderComponent={
          <View style={[styles.caret, {backgroundColor: colors.accent}]} />
        }
        initialNumToRender={16}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'flex-end'},
  space: {width: 14},
  caret: {width: 2, height: STRIP_GLYPH_HEIGHT, marginHorizontal: 2},
});
