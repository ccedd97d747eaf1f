import {memo, useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
} from '../../domain/multiCache/limits';
import type {ProjectEditor} from '../../hooks/multiCache/useProject';
import {Card} from '../common/Card';
import {KeypadTextField} from '../keypad/KeypadTextField';

interface ProjectDetailsCardProps {
  name: string;
  notes: string;
  updateProject: ProjectEditor['updateProject'];
}

export const ProjectDetailsCard = memo(function NameAndNotesCard({
  name,
  notes,
  updateProject,
}: ProjectDetailsCardProps): ReactElement {
  const {t} = useTranslation();
  const defaultName = t('multiCache.project.defaultName');
  // A stored name is never blank, but the field may be.
  const [nameText, setNameText] = useState(name === defaultName ? '' : name);

  function changeName(text: string): void {
    if (updateProject(() => ({name: text.trim() || defaultName}))) {
      setNameText(text);
    }
  }

  return (
    <Card>
      <KeypadTextField
        content="prose"
        label={t('multiCache.project.name')}
        placeholder={defaultName}
        value={nameText}
        maxLength={MAX_NAME_LENGTH}
        onChangeText={changeName}
      />
      <KeypadTextField
        multiline
        content="prose"
        label={t('multiCache.project.notes')}
        placeholder={t('multiCache.project.notesPlaceholder')}
        value={notes}
        maxLength={MAX_NOTES_LENGTH}
        onChangeText={text => updateProject(() => ({notes: text}))}
        style={styles.notes}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  notes: {minHeight: 96, maxHeight: 280, verticalAlign: 'top'},
});
