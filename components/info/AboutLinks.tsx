import ExternalLink from 'lucide-react-native/icons/external-link';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Scale from 'lucide-react-native/icons/scale';
import Star from 'lucide-react-native/icons/star';
import Store from 'lucide-react-native/icons/store';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import appConfig from '../../app.json';
import {useExternalAction} from '../../hooks/useExternalAction';
import {useServices} from '../../hooks/useServices';
import {ListCard} from '../common/ListCard';
import {ListRow} from '../common/ListRow';
import {LinkRow} from './LinkRow';

export function AboutLinks({
  onOpenLegalNotice,
}: {
  onOpenLegalNotice: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const {review} = useServices();
  const runExternalAction = useExternalAction();
  // The system may suppress its prompt undetectably, so a request also reveals the store link.
  const [hasRequestedReview, setHasRequestedReview] = useState(false);

  function requestReview(): void {
    setHasRequestedReview(true);
    runExternalAction(() => review.requestReview());
  }

  return (
    <ListCard>
      <ListRow
        icon={Star}
        title={t('info.rate.title')}
        onPress={requestReview}
      />
      {hasRequestedReview && (
        <ListRow
          icon={Store}
          trailingIcon={ExternalLink}
          title={t('info.rate.storeTitle')}
          description={t('info.rate.storeDescription')}
          onPress={() => runExternalAction(() => review.openStorePage())}
        />
      )}
      <LinkRow
        icon={LifeBuoy}
        title={t('info.support')}
        url={appConfig.supportUrl}
      />
      <ListRow
        icon={Scale}
        title={t('info.legal.title')}
        onPress={onOpenLegalNotice}
      />
    </ListCard>
  );
}
