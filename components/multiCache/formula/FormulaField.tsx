import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {insertText} from '../../../domain/multiCache/calculator';
import type {VariableValues} from '../../../domain/multiCache/expression/expression';
import type {TextRange} from '../../../domain/multiCache/formulaError';
import {MAX_TEMPLATE_LENGTH} from '../../../domain/multiCache/limits';
import type {FormulaSolution} from '../../../domain/multiCache/solveFormula';
import {Banner} from '../../common/Banner';
import {EastWestChoice} from '../../coordinates/EastWestChoice';
import {KeypadTextField} from '../../keypad/KeypadTextField';
import {FilledFormula} from './FilledFormula';
import {ProductHints} from './ProductHints';

interface FormulaFieldProps {
  label: string;
  text: string;
  formula: FormulaSolution;
  values: VariableValues;
  onChangeText: (text: string) => void;
}

const EXAMPLE_FORMULA = 'N 47° 2A.B(C+1)0\nE 008° 32.6D(C×2)';

/** A coordinate formula with its explanations. Its parts are children of a `Card`. */
export function FormulaField({
  label,
  text,
  formula,
  values,
  onChangeText,
}: FormulaFieldProps): ReactElement {
  const {t} = useTranslation();
  const {error, template, positionProblem} = formula;

  function replaceHemisphere(selection: TextRange, isWest: boolean): void {
    onChangeText(insertText({text, selection}, isWest ? 'W' : 'E').text);
  }

  return (
    <>
      <KeypadTextField
        multiline
        content="template"
        autoCapitalize="characters"
        label={label}
        example={EXAMPLE_FORMULA}
        value={text}
        maxLength={MAX_TEMPLATE_LENGTH}
        error={error && t(`multiCache.errors.${error.code}`)}
        onChangeText={onChangeText}
        style={styles.input}
      />
      <FilledFormula text={text} formula={formula} values={values} />
      <ProductHints
        formulaText={text}
        expressions={template?.parts ?? []}
        values={values}
        maxLength={MAX_TEMPLATE_LENGTH}
        onChangeText={onChangeText}
      />
      {positionProblem?.code === 'ambiguous-hemisphere' && (
        <>
          <Banner message={t('coordinates.errors.ambiguous-hemisphere')} />
          <EastWestChoice
            onChoose={isWest =>
              replaceHemisphere(positionProblem.range, isWest)
            }
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: {minHeight: 72, maxHeight: 280, verticalAlign: 'top'},
});
