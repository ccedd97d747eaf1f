import {usePreventRemove} from '@react-navigation/native';
import type {NavigationAction} from '@react-navigation/native';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import uuid from 'react-native-uuid';
import {ConfirmSheet} from '../../components/common/ConfirmSheet';
import {ScrollScreen} from '../../components/common/ScrollScreen';
import {DraftForm} from '../../components/listing/DraftForm';
import {ReviewFooter} from '../../components/listing/ReviewFooter';
import {
  convertDraftToProject,
  createDraft,
} from '../../domain/multiCache/listing/projectDraft';
import type {
  DraftError,
  ProjectDraft,
} from '../../domain/multiCache/listing/projectDraft';
import {useListingText} from '../../hooks/exchange/useListingText';
import type {ToolsScreenProps} from '../../navigation/routes';
import {useAppDispatch} from '../../redux/hooks';
import {addProjects} from '../../redux/thunks/projectThunks';

/** Shown until `draft` is edited. */
interface Refusal {
  draft: ProjectDraft;
  code: DraftError['code'] | 'storage-full';
}

export function ReviewListingScreen({
  navigation,
  route,
}: ToolsScreenProps<'ReviewListing'>): ReactElement {
  const {listing} = route.params;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [, setListingText] = useListingText();
  const [initialDraft] = useState(() =>
    createDraft(listing, t('multiCache.project.defaultName')),
  );
  const [draft, setDraft] = useState(initialDraft);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const [backAction, setBackAction] = useState<NavigationAction | null>(null);

  usePreventRemove(draft !== initialDraft, ({data: {action}}) => {
    // The reset of `openProject` discards nothing.
    if (action.type === 'RESET') {
      navigation.dispatch(action);
    } else {
      setBackAction(action);
    }
  });

  /** Back then leads to the project list. */
  function openProject(projectId: string): void {
    navigation.reset({
      routes: [
        {name: 'ToolList'},
        {name: 'MultiCacheList'},
        {name: 'MultiCacheProject', params: {projectId}},
      ],
    });
  }

  function handleCreate(): void {
    const project = convertDraftToProject(draft, () => uuid.v4(), Date.now());
    if (!project.ok) {
      setRefusal({draft, code: project.error.code});
      return;
    }
    const saveResult = dispatch(addProjects([project.value]));
    if (!saveResult.ok) {
      setRefusal({draft, code: saveResult.error.code});
      return;
    }
    setListingText('');
    openProject(project.value.id);
  }

  return (
    <ScrollScreen
      title={t('listing.review.title')}
      subtitle={[
        t('listing.review.formulaCount', {count: listing.templates.length}),
        t('listing.review.questionCount', {
          count: Object.keys(listing.questions).length,
        }),
      ].join(' · ')}
      onBack={navigation.goBack}
      footer={
        <ReviewFooter
          errorMessage={
            refusal?.draft === draft
              ? t(`listing.review.errors.${refusal.code}`)
              : null
          }
          onCreate={handleCreate}
        />
      }>
      <DraftForm
        draft={draft}
        listingLength={listing.plainText.length}
        onEdit={setDraft}
      />
      {backAction && (
        <ConfirmSheet
          title={t('listing.discard.title')}
          message={t('listing.discard.message')}
          cancelLabel={t('listing.discard.cancel')}
          confirmLabel={t('listing.discard.confirm')}
          onConfirm={() => navigation.dispatch(backAction)}
          onClose={() => setBackAction(null)}
        />
      )}
    </ScrollScreen>
  );
}
