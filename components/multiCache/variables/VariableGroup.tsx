import {useNavigation} from '@react-navigation/native';
import {Fragment, useCallback, useContext} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatOperand} from '../../../domain/multiCache/expression/formatOperand';
import type {FormulaError} from '../../../domain/multiCache/formulaError';
import {MAX_EXPRESSION_LENGTH} from '../../../domain/multiCache/limits';
import {
  getActiveWordSource,
  getVariableInput,
  hasVariableNote,
  setVariableInputs,
} from '../../../domain/multiCache/projectEdits';
import type {VariableName} from '../../../domain/multiCache/variables';
import {KeypadContext} from '../../../hooks/keypad/KeypadContext';
import type {ProjectEditor} from '../../../hooks/multiCache/useProject';
import type {MultiCacheNavigation} from '../../../navigation/tools/multiCacheScreens';
import {ErrorText} from '../../common/ErrorText';
import {ProductHints} from '../formula/ProductHints';
import {VariableCell} from './VariableCell';
import {VariableField} from './VariableField';
import {VariableNote} from './VariableNote';

interface VariableGroupProps {
  editor: ProjectEditor;
  names: readonly VariableName[];
}

/** The fields of `names` above their messages: a grid, or rows if any has a note. */
export function VariableGroup({
  editor: {project, solution, updateProject},
  names,
}: VariableGroupProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<MultiCacheNavigation>();
  const {activeField} = useContext(KeypadContext);
  const {values, errors, definitions} = solution.variables;
  const showsNotes = names.some(name => hasVariableNote(project, name));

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

  /** A calculation that is still being typed is not an error yet. */
  function getVisibleError(name: VariableName): FormulaError | undefined {
    const code = errors[name]?.code;
    const isUnfinished =
      code === 'missing-operand' || code === 'unbalanced-brackets';
    return isUnfinished && name === activeField?.id ? undefined : errors[name];
  }

  function renderCell(name: VariableName): ReactElement {
    const text = getVariableInput(project, name);
    const value = values[name];
    const note = showsNotes && (
      <VariableNote
        name={name}
        question={project.questions?.[name]}
        wordSource={getActiveWordSource(project, name)}
        onPress={openDetails}
      />
    );
    return (
      <VariableCell key={name} textLength={text.length} note={note}>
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
  }

  function renderMessages(name: VariableName): ReactElement {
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
  }

  return (
    <>
      <View style={styles.grid}>{names.map(renderCell)}</View>
      {names.map(renderMessages)}
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 8,
    marginHorizontal: -4,
  },
});
