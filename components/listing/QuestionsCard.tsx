import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_QUESTION_LENGTH} from '../../domain/multiCache/limits';
import {isUsableAsValue} from '../../domain/multiCache/listing/projectDraft';
import type {
  VariableMap,
  VariableName,
} from '../../domain/multiCache/variables';
import {Card} from '../common/Card';
import {DraftField} from './DraftField';

interface QuestionsCardProps {
  variableNames: readonly VariableName[];
  questions: VariableMap<string>;
  onChange: (questions: VariableMap<string>) => void;
}

export function QuestionsCard({
  variableNames,
  questions,
  onChange,
}: QuestionsCardProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Card>
      {variableNames.map(name => {
        const question = questions[name] ?? '';
        return (
          <DraftField
            key={name}
            kind="prose"
            label={t('listing.review.question', {name})}
            value={question}
            maxLength={MAX_QUESTION_LENGTH}
            placeholder={t('listing.review.noQuestion')}
            hint={
              isUsableAsValue(question)
                ? t('listing.review.calculated', {name})
                : undefined
            }
            onChangeText={text => onChange({...questions, [name]: text})}
          />
        );
      })}
    </Card>
  );
}
