import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {CardHeader} from '../common/CardHeader';

interface ExampleCardProps {
  /** Says what to enter. */
  help: string;
  onTryExample: () => void;
}

/** Stands in for the result while a tool's input is empty. */
export function ExampleCard({
  help,
  onTryExample,
}: ExampleCardProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Card>
      <CardHeader label={t('tools.shared.howItWorks')} />
      <AppText>{help}</AppText>
      <Button label={t('tools.shared.tryExample')} onPress={onTryExample} />
    </Card>
  );
}
