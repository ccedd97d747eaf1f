import Info from 'lucide-react-native/icons/info';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {
  Expression,
  VariableValues,
} from '../../../domain/multiCache/expression/expression';
import {findPossibleProducts} from '../../../domain/multiCache/expression/possibleProducts';
import {Banner} from '../../common/Banner';

interface ProductHintsProps {
  formulaText: string;
  /** Parsed from `formulaText`. */
  expressions: readonly Expression[];
  values: VariableValues;
  maxLength: number;
  onChangeText: (text: string) => void;
}

/** Says how each numeral such as 2A was read, and offers the product instead. */
export function ProductHints({
  formulaText,
  expressions,
  values,
  maxLength,
  onChangeText,
}: ProductHintsProps): ReactElement[] {
  const {t} = useTranslation();
  return findPossibleProducts(formulaText, expressions, values).map(
    ({text, digits, productText, rewrittenFormula}, index) => (
      <Banner
        key={index}
        tone="accent"
        icon={Info}
        message={
          digits === null
            ? t('multiCache.formula.readAsDigits', {text})
            : t('multiCache.formula.readAs', {text, digits})
        }
        action={
          rewrittenFormula.length <= maxLength
            ? {
                label: t('multiCache.formula.makeProduct', {productText}),
                onPress: () => onChangeText(rewrittenFormula),
              }
            : undefined
        }
      />
    ),
  );
}
