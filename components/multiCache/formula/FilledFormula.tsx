import type {ReactElement} from 'react';
import type {VariableValues} from '../../../domain/multiCache/expression/expression';
import {fillFormula} from '../../../domain/multiCache/fillFormula';
import type {FormulaSolution} from '../../../domain/multiCache/solveFormula';
import {AppText} from '../../common/AppText';
import {Highlight} from './Highlight';

interface FilledFormulaProps {
  text: string;
  formula: FormulaSolution;
  values: VariableValues;
}

const VARIABLE_TONES = {value: 'accent', missing: 'warning'} as const;

/** The formula with its values filled in and its error or warning marked. */
export function FilledFormula({
  text,
  formula: {references, error, result},
  values,
}: FilledFormulaProps): ReactElement | null {
  const problem = error ?? (result.status === 'solved' ? result.warning : null);
  if (references.length === 0 && !problem) {
    return null;
  }
  const segments = fillFormula(text, references, values, problem?.range);
  return (
    <AppText variant="monoSmall" color="secondaryText">
      {segments.map((segment, index) => {
        if (segment.isMarked) {
          return (
            <Highlight
              key={index}
              tone={error ? 'error' : 'warning'}
              isUnderlined>
              {segment.text}
            </Highlight>
          );
        }
        return segment.kind === 'literal' ? (
          segment.text
        ) : (
          <Highlight key={index} tone={VARIABLE_TONES[segment.kind]}>
            {segment.text}
          </Highlight>
        );
      })}
    </AppText>
  );
}
