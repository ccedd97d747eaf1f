import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {VariableValues} from '../../../domain/multiCache/expression/expression';
import {MAX_EXPRESSION_LENGTH} from '../../../domain/multiCache/limits';
import type {QuantitySolution} from '../../../domain/multiCache/solveProjection';
import {KeypadTextField} from '../../keypad/KeypadTextField';
import {ProductHints} from '../formula/ProductHints';

interface QuantityFieldProps {
  label: string;
  example: string;
  text: string;
  unitSuffix: string;
  quantity: QuantitySolution;
  values: VariableValues;
  onChangeText: (text: string) => void;
  trailing?: ReactNode;
}

/** A bearing or distance formula with the value that it gives. */
export function QuantityField({
  text,
  unitSuffix,
  quantity: {expression, value, error},
  values,
  onChangeText,
  ...fieldProps
}: QuantityFieldProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <KeypadTextField
        {...fieldProps}
        content="expression"
        value={text}
        maxLength={MAX_EXPRESSION_LENGTH}
        error={error && t(`multiCache.errors.${error.code}`)}
        hint={
          value === null
            ? undefined
            : `= ${Number(value.toFixed(2))}${unitSuffix}`
        }
        onChangeText={onChangeText}
      />
      <ProductHints
        formulaText={text}
        expressions={expression ? [expression] : []}
        values={values}
        maxLength={MAX_EXPRESSION_LENGTH}
        onChangeText={onChangeText}
      />
    </>
  );
}
