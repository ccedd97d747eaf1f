import {useContext, useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  getVariableInput,
  hasVariableNote,
} from '../../../domain/multiCache/projectEdits';
import {VARIABLE_NAMES} from '../../../domain/multiCache/variables';
import type {VariableName} from '../../../domain/multiCache/variables';
import {KeypadContext} from '../../../hooks/keypad/KeypadContext';
import type {ProjectEditor} from '../../../hooks/multiCache/useProject';
import {CardHeader} from '../../common/CardHeader';
import {TextButton} from '../../common/TextButton';
import {VariableGroup} from './VariableGroup';

interface VariableGridProps {
  editor: ProjectEditor;
  /** Names the group of `usedNames`, which is listed first. */
  label: string;
  usedNames: readonly VariableName[];
  /** Also lists every other variable that has a value or a question. */
  includesUnused?: boolean;
}

/** The value fields of a project. Its parts are children of a `Card`. */
export function VariableGrid({
  editor,
  label,
  usedNames,
  includesUnused = false,
}: VariableGridProps): ReactElement {
  const {t} = useTranslation();
  const {activeField} = useContext(KeypadContext);
  const [showsAll, setShowsAll] = useState(false);
  const {project} = editor;

  function isListed(name: VariableName): boolean {
    const hasContent =
      getVariableInput(project, name) !== '' || hasVariableNote(project, name);
    return (
      showsAll || name === activeField?.id || (includesUnused && hasContent)
    );
  }

  const otherNames = VARIABLE_NAMES.filter(
    name => !usedNames.includes(name) && isListed(name),
  );

  return (
    <>
      <View style={styles.header}>
        <CardHeader label={label}>
          <TextButton
            label={t(
              showsAll
                ? 'multiCache.variables.showFewer'
                : 'multiCache.variables.showAll',
            )}
            onPress={() => setShowsAll(!showsAll)}
          />
        </CardHeader>
      </View>
      {usedNames.length > 0 && (
        <VariableGroup editor={editor} names={usedNames} />
      )}
      {otherNames.length > 0 && (
        <>
          <CardHeader label={t('multiCache.variables.others')} />
          <VariableGroup editor={editor} names={otherNames} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The button's touch target reaches into the gaps of the card.
  header: {marginVertical: -12},
});
