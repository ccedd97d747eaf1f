import Copy from 'lucide-react-native/icons/copy';
import {useRef} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {TEXT_VARIANTS} from '../../../assets/theme';
import type {DecodedMessage} from '../../../domain/codeTables/decodeKeyPresses';
import type {KeyPress} from '../../../domain/codeTables/keyPresses';
import type {CodeTable} from '../../../domain/codeTables/types';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useCopyText} from '../../../hooks/useCopyText';
import {AppText} from '../../common/AppText';
import {IconButton} from '../../common/IconButton';
import {NextReadingButton} from './NextReadingButton';
import {SymbolStrip} from './SymbolStrip';

interface DecodedOutputProps {
  table: CodeTable;
  message: DecodedMessage;
  onReplaceLast: (keyPress: KeyPress) => void;
}

/** A longer text takes the smaller font, whose cut-off top line shows that it scrolls. */
const MAX_LARGE_TEXT_LENGTH = 24;
const ANNOUNCED_SUFFIX_LENGTH = 40;

/** The tapped symbols and their text. Its height is constant, so that no key moves while typing. */
export function DecodedOutput({
  table,
  message: {tokens, text},
  onReplaceLast,
}: DecodedOutputProps): ReactElement {
  const {t} = useTranslation();
  const copyText = useCopyText();
  const textScrollRef = useRef<ScrollView>(null);
  useAnnouncement(text.slice(-ANNOUNCED_SUFFIX_LENGTH));

  function showEndOfText(): void {
    textScrollRef.current?.scrollToEnd({animated: false});
    textScrollRef.current?.flashScrollIndicators();
  }

  if (tokens.length === 0) {
    return (
      <View style={[styles.output, styles.emptyOutput]}>
        <AppText variant="secondary" color="secondaryText" isCentered>
          {t('codeTables.decode.placeholder')}
        </AppText>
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
        <IconButton
          icon={Copy}
          variant="tonal"
          label={t('common.copy')}
          isDisabled={text === ''}
          onPress={() => copyText(text)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  output: {
    minHeight: 104,
    justifyContent: 'space-between',
    paddingHorizontal: 4,
  },
  emptyOutput: {justifyContent: 'center'},
  textRow: {flexDirection: 'row', alignItems: 'center', gap: 8},
  textScroll: {flex: 1, height: 2 * TEXT_VARIANTS.monoMedium.lineHeight},
  textContent: {flexGrow: 1, justifyContent: 'center'},
});
