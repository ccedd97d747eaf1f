import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../common/AppText';
import {Badge} from '../../common/Badge';
import {Card} from '../../common/Card';
import {CardHeader} from '../../common/CardHeader';
import {ResultCard} from '../ResultCard';

interface FactorizationCardProps {
  value: number;
  factorCount: number;
  /** The factors of `value`, written as a product. */
  text: string;
}

export function FactorizationCard({
  value,
  factorCount,
  text,
}: FactorizationCardProps): ReactElement {
  const {t} = useTranslation();
  const label = t('tools.primes.factorize.result');
  const badge =
    factorCount === 1 ? (
      <Badge tone="success" label={t('tools.primes.isPrime')} />
    ) : (
      <Badge tone="warning" label={t('tools.primes.isNotPrime')} />
    );
  if (factorCount > 0) {
    return <ResultCard label={label} badge={badge} text={text} />;
  }
  return (
    <Card>
      <CardHeader label={label}>{badge}</CardHeader>
      <AppText>
        {t(value === 0 ? 'tools.primes.aboutZero' : 'tools.primes.aboutOne')}
      </AppText>
    </Card>
  );
}
