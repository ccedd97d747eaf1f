import Copy from 'lucide-react-native/icons/copy';
import {useRef} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {TEXT_VARIANTS} from '../../../assets/theme';
import type {DecodedMessage} from '../../../domain/codeTables/decodeKeyPresses';
import type {KeyPress} from '../../../domain/codeTables/keyPresses';
import type {CodeTable} from '../../../domain/codeTables/types';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useCopyText} from '../../../hooks/useCopyText';
import {AppText} from '../../common/AppText';
import {IconButton} from '../../common/IconButton';
import {NextReadingButton} from './NextReadingButton';
import {calculateStripHeight, SymbolStrip} from './SymbolStrip';

interface DecodedOutputProps {
  table: CodeTable;
  message: DecodedMessage;
  onReplaceLast: (keyPress: KeyPress) => void;
}

/** A longer text takes the smaller font, whose cut-off top line shows that it scrolls. */
const MAX_LARGE_TEXT_LENGTH = 24;
const ANNOUNCED_SUFFIX_LENGTH = 40;
const TEXT_ROW_HEIGHT = 2 * TEXT_VARIANTS.monoMedium.lineHeight;

/** The tapped symbols and their text. Its height is constant, so that no key moves while typing. */
export function DecodedOutput({
  table,
  message: {tokens, text},
  onReplaceLast,
}: DecodedOutputProps): ReactElement {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const copyText = useCopyText();
  const textScrollRef = useRef<ScrollView>(null);
  useAnnouncement(text.slice(-ANNOUNCED_SUFFIX_LENGTH));

  function showEndOfText(): void {
    textScrollRef.current?.scrollToEnd({animated: false});
    textScrollRef.current?.flashScrollIndicators();
  }

  const copyButton = (
    <IconButton
      icon={Copy}
      variant="tonal"
      label={t('common.copy')}
      isDisabled={text === ''}
      onPress={() => copyText(text)}
    />
  );

  if (tokens.length === 0) {
    const minHeight = calculateStripHeight(fontScale) + TEXT_ROW_HEIGHT;
    return (
      <View style={[styles.output, styles.emptyOutput, {minHeight}]}>
        <AppText
          variant="secondary"
          color="secondaryText"
          style={styles.placeholder}>
          {t('codeTables.decode.placeholder')}
        </AppText>
        <View style={styles.textRow}>{copyButton}</View>
      </View>
    );
  }
  return (
    <View style={styles.output}>
      <SymbolStrip table={table} tokens={tokens} />
      <View style={styles.textRow}>
        <ScrollView
          ref={textScrollRef}
          tabIndex={0}
          persistentScrollbar
          onContentSizeChange={showEndOfText}
          style={styles.textScroll}
          contentContainerStyle={styles.textContent}>
          <AppText
            testID="decoded-text"
            variant={
              text.length > MAX_LARGE_TEXT_LENGTH ? 'mono' : 'monoMedium'
            }
            selectable>
            {text}
          </AppText>
        </ScrollView>
        <NextReadingButton
          token={tokens[tokens.length - 1]}
          onReplace={onReplaceLast}
        />
        {copyButton}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  output: {paddingHorizontal: 4},
  emptyOutput: {flexDirection: 'row', alignItems: 'flex-end', gap: 8},
  placeholder: {flex: 1, alignSelf: 'flex-start'},
  textRow: {
    height: TEXT_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  textScroll: {flex: 1, height: TEXT_ROW_HEIGHT},
  textContent: {flexGrow: 1, justifyContent: 'center'},
});
