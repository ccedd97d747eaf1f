import Copy from 'lucide-react-native/icons/copy';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useCopyText} from '../../hooks/useCopyText';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';
import {Card} from '../common/Card';
import {CardHeader} from '../common/CardHeader';
import {ResultText} from './ResultText';

interface ResultCardProps {
  text: string;
  label?: string;
  badge?: ReactNode;
  /** A button that stands beside Copy. */
  action?: ReactNode;
  children?: ReactNode;
}

export function ResultCard({
  text,
  label,
  badge,
  action,
  children,
}: ResultCardProps): ReactElement {
  const {t} = useTranslation();
  const copyText = useCopyText();
  return (
    <Card>
      <CardHeader label={label ?? t('common.result')}>{badge}</CardHeader>
      <ResultText text={text} />
      <ButtonRow>
        <Button
          icon={Copy}
          label={t('common.copy')}
          onPress={() => copyText(text)}
        />
        {action}
      </ButtonRow>
      {children}
    </Card>
  );
}
