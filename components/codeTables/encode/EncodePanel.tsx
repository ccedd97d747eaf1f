import X from 'lucide-react-native/icons/x';
import {useDeferredValue, useMemo} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {z} from 'zod';
import {CARD_GAP, SCREEN_MARGIN} from '../../../assets/theme';
import {createExampleText} from '../../../domain/codeTables/createExampleText';
import {encodeText} from '../../../domain/codeTables/encodeText';
import {MAX_MESSAGE_LENGTH} from '../../../domain/codeTables/message';
import type {MessageToken} from '../../../domain/codeTables/message';
import type {CodeTable} from '../../../domain/codeTables/types';
import {wrapTokens} from '../../../domain/codeTables/wrapTokens';
import {useToolDraft} from '../../../hooks/useToolDraft';
import type {TranslationKey} from '../../../i18n/types';
import {AppText} from '../../common/AppText';
import {Card} from '../../common/Card';
import {CardHeader} from '../../common/CardHeader';
import {IconButton} from '../../common/IconButton';
import {TextField} from '../../common/TextField';
import {CARD_SEGMENT_PADDING, CardSegment} from '../CardSegment';
import {KeyboardAwareList} from '../KeyboardAwareList';
import type {ModePanelProps} from '../ModePanelProps';
import {TableCredit, TableNotes} from '../TableNotes';
import {EncodedLine, estimateTokenWidth} from './EncodedLine';

const draftSchema = z.object({text: z.string().catch('')});

/** A text field above its symbols. Only the lines near the viewport are rendered. */
export function EncodePanel({
  table,
  contentWidth,
  modeSwitch,
  credit,
}: ModePanelProps): ReactElement {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const [draft, updateDraft] = useToolDraft(`encode:${table.id}`, draftSchema);
  const example = useMemo(() => createExampleText(table), [table]);
  // The field updates first; the symbols follow in an interruptible render.
  const deferredText = useDeferredValue(draft.text);
  const lines = useMemo(
    () =>
      wrapTokens(
        encodeText(table, deferredText),
        contentWidth - 2 * CARD_SEGMENT_PADDING,
        token => estimateTokenWidth(token, fontScale),
      ),
    [table, deferredText, contentWidth, fontScale],
  );
  const hintKey = selectHintKey(table, lines);

  return (
    <KeyboardAwareList
      data={lines}
      renderItem={({item}) => <EncodedLine table={table} tokens={item} />}
      // Android would otherwise detach the focused field when it scrolls out of view.
      removeClippedSubviews={false}
      ListHeaderComponent={
        <View>
          <Card style={styles.inputCard}>
            {modeSwitch}
            <TextField
              label={t('codeTables.encode.inputLabel')}
              example={example}
              value={draft.text}
              onChangeText={text => updateDraft({text})}
              maxLength={MAX_MESSAGE_LENGTH}
              multiline
              trailing={
                <View style={styles.clearButton}>
                  <IconButton
                    icon={X}
                    variant="tonal"
                    label={t('common.clear')}
                    isDisabled={draft.text === ''}
                    onPress={() => updateDraft({text: ''})}
                  />
                </View>
              }
              style={styles.input}
            />
          </Card>
          <CardSegment isFirst>
            <View style={styles.outputHeader}>
              <CardHeader label={t('codeTables.encode.outputLabel')} />
            </View>
          </CardSegment>
        </View>
      }
      ListFooterComponent={
        <View>
          <CardSegment isLast>
            <View style={styles.outputFooter}>
              {hintKey && (
                <AppText variant="secondary" color="secondaryText">
                  {t(hintKey)}
                </AppText>
              )}
            </View>
          </CardSegment>
          <View style={styles.notes}>
            <TableNotes table={table} />
            {credit ? <TableCredit credit={credit} /> : null}
          </View>
        </View>
      }
    />
  );
}

function selectHintKey(
  table: CodeTable,
  lines: MessageToken[][],
): TranslationKey | null {
  if (lines.length === 0) {
    return 'codeTables.encode.placeholder';
  }
  if (!lines.some(line => line.some(({kind}) => kind === 'passThrough'))) {
    return null;
  }
  return table.separator
    ? 'codeTables.encode.numeralHint'
    : 'codeTables.encode.passThroughHint';
}

const styles = StyleSheet.create({
  inputCard: {
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: CARD_GAP,
    padding: 12,
  },
  // Leaves room for symbols above the system keyboard.
  input: {maxHeight: 112},
  clearButton: {paddingBottom: 4},
  outputHeader: {paddingTop: CARD_SEGMENT_PADDING, paddingBottom: CARD_GAP},
  outputFooter: {paddingBottom: CARD_SEGMENT_PADDING},
  notes: {gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingBottom: CARD_GAP},
});
