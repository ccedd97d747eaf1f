import {useNavigation} from '@react-navigation/native';
import {Fragment, useCallback, useContext, useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatOperand} from '../../../domain/multiCache/expression/formatOperand';
import type {FormulaError} from '../../../domain/multiCache/formulaError';
import {MAX_EXPRESSION_LENGTH} from '../../../domain/multiCache/limits';
import {
  getActiveWordSource,
  getVariableInput,
  setVariableInputs,
} from '../../../domain/multiCache/projectEdits';
import {VARIABLE_NAMES} from '../../../domain/multiCache/variables';
import type {VariableName} from '../../../domain/multiCache/variables';
import {KeypadContext} from '../../../hooks/keypad/KeypadContext';
import type {ProjectEditor} from '../../../hooks/multiCache/useProject';
import type {MultiCacheNavigation} from '../../../navigation/tools/multiCacheScreens';
import {CardHeader} from '../../common/CardHeader';
import {ErrorText} from '../../common/ErrorText';
import {TextButton} from '../../common/TextButton';
import {ProductHints} from '../formula/ProductHints';
import {VariableCell} from './VariableCell';
import {VariableField} from './VariableField';
import {VariableNote} from './VariableNote';

interface VariableGridProps {
  editor: ProjectEditor;
  label: string;
  /** Listed first. */
  usedNames: readonly VariableName[];
  /** Also lists every other variable that has a value or a question. */
  includesUnused?: boolean;
}

/** The value fields of a project. Its parts are children of a `Card`. */
export function VariableGrid({
  editor: {project, solution, updateProject},
  label,
  usedNames,
  includesUnused = false,
}: VariableGridProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<MultiCacheNavigation>();
  const activeName = useContext(KeypadContext).activeField?.id;
  const [showsAll, setShowsAll] = useState(false);
  const {values, errors, definitions} = solution.variables;

  const changeVariable = useCallback(
    (name: VariableName, text: string) =>
      updateProject(current => setVariableInputs(current, {[name]: text})),
    [updateProject],
  );
  const openDetails = useCallback(
    (name: VariableName) =>
      navigation.navigate('MultiCacheVariable', {projectId: project.id, name}),
    [navigation, project.id],
  );

  function hasNote(name: VariableName): boolean {
    return Boolean(
      project.questions?.[name] || getActiveWordSource(project, name),
    );
  }

  function isListed(name: VariableName): boolean {
    const hasContent = getVariableInput(project, name) !== '' || hasNote(name);
    return showsAll || name === activeName || (includesUnused && hasContent);
  }

  /** A calculation that is still being typed is not an error yet. */
  function getVisibleError(name: VariableName): FormulaError | undefined {
    const code = errors[name]?.code;
    const isUnfinished =
      code === 'missing-operand' || code === 'unbalanced-brackets';
    return isUnfinished && name === activeName ? undefined : errors[name];
  }

  const names = [
    ...new Set([...usedNames, ...VARIABLE_NAMES.filter(isListed)]),
  ];
  const showsNotes = usedNames.some(hasNote);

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
      <View style={styles.grid}>
        {names.map(name => {
          const text = getVariableInput(project, name);
          const value = values[name];
          const isRow =
            hasNote(name) || (showsNotes && usedNames.includes(name));
          return (
            <VariableCell
              key={name}
              textLength={text.length}
              note={
                isRow && (
                  <VariableNote
                    name={name}
                    question={project.questions?.[name]}
                    wordSource={getActiveWordSource(project, name)}
                    onPress={openDetails}
                  />
                )
              }>
              <VariableField
                name={name}
                text={text}
                valueText={value ? formatOperand(value) : null}
                isMissing={solution.missingVariables.includes(name)}
                hasError={Boolean(getVisibleError(name))}
                onChange={changeVariable}
                onOpenDetails={openDetails}
              />
            </VariableCell>
          );
        })}
      </View>
      {names.map(name => {
        const error = getVisibleError(name);
        const definition = definitions.get(name);
        return (
          <Fragment key={name}>
            {error && (
              <ErrorText
                message={t('multiCache.variables.error', {
                  name,
                  message: t(`multiCache.errors.${error.code}`),
                })}
              />
            )}
            {definition && (
              <ProductHints
                formulaText={getVariableInput(project, name)}
                expressions={[definition]}
                values={values}
                maxLength={MAX_EXPRESSION_LENGTH}
                onChangeText={text => changeVariable(name, text)}
              />
            )}
          </Fragment>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  // The button's touch target reaches into the gaps of the card.
  header: {marginVertical: -12},
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 8,
    marginHorizontal: -4,
  },
});
