import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {memo} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {WordSource} from '../../../domain/multiCache/project';
import type {VariableName} from '../../../domain/multiCache/variables';
import {AppText} from '../../common/AppText';
import {Icon} from '../../common/Icon';
import {Touchable} from '../../common/Touchable';

interface VariableNoteProps {
  name: VariableName;
  question: string | undefined;
  wordSource: WordSource | null;
  onPress: (name: VariableName) => void;
}

/** A variable's question and the word from which its value came. */
export const VariableNote = memo(function QuestionAndSource({
  name,
  question,
  wordSource,
  onPress,
}: VariableNoteProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Touchable onPress={() => onPress(name)} style={styles.note}>
      <View style={styles.texts}>
        {question ? <AppText variant="secondary">{question}</AppText> : null}
        {wordSource && (
          <AppText variant="label" color="accent">
            {t('multiCache.word.source', {
              text: wordSource.text,
              method: t(`multiCache.word.methods.${wordSource.method}`),
            })}
          </AppText>
        )}
        {!question && !wordSource && (
          <AppText variant="secondary" color="secondaryText">
            {t('multiCache.variables.addQuestion', {name})}
          </AppText>
        )}
      </View>
      <Icon icon={ChevronRight} color="secondaryText" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  note: {
    flexGrow: 1,
    flexBasis: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingTop: 8,
    paddingLeft: 8,
  },
  texts: {flex: 1},
});
