import {memo} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAX_FONT_SCALE, TEXT_VARIANTS} from '../../../assets/theme';
import type {MessageToken} from '../../../domain/codeTables/message';
import {GLYPH_HEIGHT} from '../../../domain/codeTables/types';
import type {CodeTable} from '../../../domain/codeTables/types';
import {AppText} from '../../common/AppText';
import {CaptionedGlyph, GLYPH_SPACING} from '../CaptionedGlyph';
import {CardSegment} from '../CardSegment';

interface EncodedLineProps {
  table: CodeTable;
  tokens: MessageToken[];
}

const LINE_GLYPH_HEIGHT = 42;
const SPACE_WIDTH = 24;
/** The advance of the monospace font is 0.6 em. */
const CHARACTER_WIDTH = 0.6 * TEXT_VARIANTS.monoMedium.fontSize;

/** Returns the width that `token` takes in an `EncodedLine`. */
export function estimateTokenWidth(
  token: MessageToken,
  fontScale: number,
): number {
  switch (token.kind) {
    case 'symbol':
      return (
        (token.symbol.width * LINE_GLYPH_HEIGHT) / GLYPH_HEIGHT + GLYPH_SPACING
      );
    case 'space':
      return SPACE_WIDTH;
    case 'passThrough':
      return (
        token.text.length *
        CHARACTER_WIDTH *
        Math.min(fontScale, MAX_FONT_SCALE)
      );
  }
}

export const EncodedLine = memo(function MemoizedEncodedLine({
  table,
  tokens,
}: EncodedLineProps): ReactElement {
  const {t} = useTranslation();

  function renderToken(token: MessageToken, index: number): ReactElement {
    const {text} = token;
    switch (token.kind) {
      case 'symbol':
        return (
          <CaptionedGlyph
            key={index}
            table={table}
            symbol={token.symbol}
            text={text}
            height={LINE_GLYPH_HEIGHT}
          />
        );
      case 'space':
        return <View key={index} style={styles.space} />;
      case 'passThrough':
        return (
          <View
            key={index}
            accessible
            role="group"
            aria-label={t('codeTables.encode.passThroughLabel', {text})}
            style={styles.passThrough}>
            <AppText variant="monoMedium" color="placeholder">
              {text}
            </AppText>
          </View>
        );
    }
  }

  return (
    <CardSegment>
      <View style={[styles.line, table.isRightToLeft && styles.rightToLeft]}>
        {tokens.map(renderToken)}
      </View>
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  // Wrapping covers text that is wider than its estimate, such as emoji.
  line: {
    minHeight: SPACE_WIDTH,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    paddingBottom: 8,
  },
  rightToLeft: {flexDirection: 'row-reverse'},
  space: {width: SPACE_WIDTH},
  passThrough: {
    maxWidth: '100%',
    minHeight: LINE_GLYPH_HEIGHT,
    justifyContent: 'center',
  },
});
