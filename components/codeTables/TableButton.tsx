import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {CodeTablePreview} from '../../domain/codeTables/types';
import {useLanguage} from '../../hooks/useLanguage';
import {AppText} from '../common/AppText';
import {Touchable} from '../common/Touchable';
import {GlyphTile} from './GlyphTile';
import {hyphenateTableName} from './hyphenateTableName';

interface TableButtonProps extends PropsWithChildren {
  name: string;
  preview: CodeTablePreview;
  accessibilityLabel: string;
  onPress: () => void;
}

/** Above this font scale, long names do not fit beside the preview. */
const MAX_INLINE_FONT_SCALE = 1.3;

/** The glyphs and the name of a table, with `children` below the name. It fills a row. */
export function TableButton({
  name,
  preview,
  accessibilityLabel,
  onPress,
  children,
}: TableButtonProps): ReactElement {
  const language = useLanguage();
  const isInline = useWindowDimensions().fontScale <= MAX_INLINE_FONT_SCALE;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.button, isInline && styles.inlineButton]}>
      <GlyphTile preview={preview} />
      <View style={styles.texts}>
        <AppText
          testID="table-name"
          variant="bodyStrong"
          android_hyphenationFrequency="normal">
          {hyphenateTableName(name, language)}
        </AppText>
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    columnGap: 12,
    rowGap: 4,
    paddingVertical: 10,
  },
  inlineButton: {flexDirection: 'row', alignItems: 'center'},
  texts: {flexShrink: 1},
});
