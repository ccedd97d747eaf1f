import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {WORD_METHODS} from '../../../domain/multiCache/project';
import type {WordMethod, WordSource} from '../../../domain/multiCache/project';
import {calculateWordValue} from '../../../domain/multiCache/wordValue';
import {AppText} from '../../common/AppText';
import {RadioRow} from '../RadioRow';

interface WordMethodListProps {
  source: WordSource;
  /** False while the variable has a value that was typed directly. */
  isApplied: boolean;
  onPick: (method: WordMethod) => void;
}

/** The four ways to count the text of `source`, each with its value. */
export function WordMethodList({
  source,
  isApplied,
  onPick,
}: WordMethodListProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('multiCache.word.method')}>
      {WORD_METHODS.map(method => (
        <RadioRow
          key={method}
          isChecked={isApplied && method === source.method}
          onPress={() => onPick(method)}>
          <View style={styles.texts}>
            <AppText variant="bodyStrong">
              {t(`multiCache.word.methods.${method}`)}
            </AppText>
            <AppText variant="mono" color="secondaryText">
              {calculateWordValue({...source, method}) ?? '—'}
            </AppText>
          </View>
        </RadioRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
