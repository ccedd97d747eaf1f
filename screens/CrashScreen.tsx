import Copy from 'lucide-react-native/icons/copy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import appConfig from '../app.json';
import {Button} from '../components/common/Button';
import {EmptyState} from '../components/common/EmptyState';
import {ScrollScreen} from '../components/common/ScrollScreen';
import {useCopyText} from '../hooks/useCopyText';

export function CrashScreen({
  error,
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const {t} = useTranslation();
  const copyText = useCopyText();
  const details = String(error instanceof Error ? error.stack : error);

  return (
    <ScrollScreen title={appConfig.displayName} overlap={156}>
      <EmptyState
        icon={TriangleAlert}
        title={t('common.crash.title')}
        message={t('common.crash.message')}>
        <Button
          variant="primary"
          icon={RotateCw}
          label={t('common.crash.restart')}
          onPress={resetErrorBoundary}
        />
        <Button
          icon={Copy}
          label={t('common.crash.copyDetails')}
          onPress={() => copyText(details)}
        />
      </EmptyState>
    </ScrollScreen>
  );
}
