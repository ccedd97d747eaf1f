import Info from 'lucide-react-native/icons/info';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_STAGE_COUNT,
} from '../../domain/multiCache/limits';
import {listDraftVariables} from '../../domain/multiCache/listing/projectDraft';
import type {
  DraftEditor,
  ProjectDraft,
} from '../../domain/multiCache/listing/projectDraft';
import {Banner} from '../common/Banner';
import {Card} from '../common/Card';
import {SectionTitle} from '../common/SectionTitle';
import {TextField} from '../common/TextField';
import {QuestionsCard} from './QuestionsCard';
import {WaypointCard} from './WaypointCard';

interface DraftFormProps {
  draft: ProjectDraft;
  /** The length of the listing's text, which the notes hold if it fits. */
  listingLength: number;
  onEdit: DraftEditor;
}

export function DraftForm({
  draft,
  listingLength,
  onEdit,
}: DraftFormProps): ReactElement {
  const {t} = useTranslation();
  const variableNames = listDraftVariables(draft);
  const hasFinal = draft.waypoints.some(({role}) => role === 'final');
  const possibleStageCount = draft.waypoints.length - (hasFinal ? 1 : 0);

  function updateDraft(changes: Partial<ProjectDraft>): void {
    onEdit(previousDraft => ({...previousDraft, ...changes}));
  }

  return (
    <>
      <Card>
        <TextField
          kind="prose"
          label={t('listing.review.name')}
          value={draft.name}
          maxLength={MAX_NAME_LENGTH}
          error={
            draft.name.trim() ? null : t('listing.review.errors.invalid-name')
          }
          onChangeText={name => updateDraft({name})}
        />
      </Card>

      <SectionTitle>{t('listing.review.waypoints')}</SectionTitle>
      {possibleStageCount > MAX_STAGE_COUNT && (
        <Banner
          message={t('listing.review.stageLimit', {limit: MAX_STAGE_COUNT})}
        />
      )}
      {draft.waypoints.map((waypoint, index) => (
        <WaypointCard
          key={index}
          waypoint={waypoint}
          index={index}
          onEdit={onEdit}
        />
      ))}
      {!hasFinal && (
        <Banner
          tone="accent"
          icon={Info}
          message={t('listing.review.noFinal')}
        />
      )}

      {variableNames.length > 0 && (
        <>
          <SectionTitle>{t('listing.review.questions')}</SectionTitle>
          <QuestionsCard
            variableNames={variableNames}
            questions={draft.questions}
            onChange={questions => updateDraft({questions})}
          />
        </>
      )}

      <Card>
        <TextField
          multiline
          kind="prose"
          label={t('multiCache.project.notes')}
          value={draft.notes}
          maxLength={MAX_NOTES_LENGTH}
          hint={
            listingLength > MAX_NOTES_LENGTH
              ? t('listing.review.notesLimit', {
                  length: listingLength,
                  maxLength: MAX_NOTES_LENGTH,
                })
              : undefined
          }
          onChangeText={notes => updateDraft({notes})}
          style={styles.notes}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  notes: {minHeight: 120, verticalAlign: 'top'},
});
