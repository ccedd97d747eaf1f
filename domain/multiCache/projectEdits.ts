/** Each function returns the fields of a project that an edit changes. */
import type {MultiCacheProject, Stage, WordSource} from './project';
import {resolveVariables} from './resolveVariables';
import {VARIABLE_NAMES} from './variables';
import type {VariableMap, VariableName} from './variables';
import {calculateWordValue} from './wordValue';

export type ProjectChanges = Partial<
  Omit<MultiCacheProject, 'id' | 'createdAt' | 'updatedAt'>
>;

/** Returns the text that the field of variable `name` shows. */
export function getVariableInput(
  project: MultiCacheProject,
  name: VariableName,
): string {
  return (
    project.variableInputs?.[name] ?? String(project.variables[name] ?? '')
  );
}

/** Returns the word source of `name`, unless its value was typed over. */
export function getActiveWordSource(
  project: MultiCacheProject,
  name: VariableName,
): WordSource | null {
  const source = project.wordSources?.[name];
  return source &&
    String(calculateWordValue(source)) === getVariableInput(project, name)
    ? source
    : null;
}

/** Returns whether `name` has a question or a word source to show. */
export function hasVariableNote(
  project: MultiCacheProject,
  name: VariableName,
): boolean {
  return Boolean(
    project.questions?.[name] || getActiveWordSource(project, name),
  );
}

/** Stores `inputs` as typed and recalculates the numbers beside them. */
export function setVariableInputs(
  project: MultiCacheProject,
  inputs: VariableMap<string>,
): ProjectChanges {
  const variableInputs = {...project.variableInputs, ...inputs};
  const {values} = resolveVariables({...project.variables, ...variableInputs});
  const variables = Object.fromEntries(
    VARIABLE_NAMES.map(name => [name, values[name]?.value.valueOf() ?? null]),
  );
  return {variableInputs, variables};
}

/** Returns whether an edit of the word source may change the value of `name`. */
export function followsWordSource(
  project: MultiCacheProject,
  name: VariableName,
): boolean {
  return (
    getVariableInput(project, name) === '' ||
    getActiveWordSource(project, name) !== null
  );
}

/** Stores `source` and makes its value that of variable `name`. */
export function applyWordSource(
  project: MultiCacheProject,
  name: VariableName,
  source: WordSource,
): ProjectChanges {
  const value = calculateWordValue(source);
  if (value === null && !followsWordSource(project, name)) {
    return {};
  }
  return {
    wordSources: {...project.wordSources, [name]: source},
    ...setVariableInputs(project, {[name]: String(value ?? '')}),
  };
}

/** Stores `source`. A value that was typed directly stays. */
export function editWordSource(
  project: MultiCacheProject,
  name: VariableName,
  source: WordSource,
): ProjectChanges {
  return followsWordSource(project, name)
    ? applyWordSource(project, name, source)
    : {wordSources: {...project.wordSources, [name]: source}};
}

export function appendStage(
  {stages = []}: MultiCacheProject,
  stage: Stage,
): ProjectChanges {
  const originStageId = stages[stages.length - 1]?.id ?? null;
  return {stages: [...stages, {...stage, originStageId}]};
}

export function updateStage(
  {stages = []}: MultiCacheProject,
  stageId: string,
  changes: Partial<Stage>,
): ProjectChanges {
  return {
    stages: stages.map(stage =>
      stage.id === stageId ? {...stage, ...changes} : stage,
    ),
  };
}

/** Projections from the removed stage lose their origin; none is guessed. */
export function removeStage(
  {stages = []}: MultiCacheProject,
  stageId: string,
): ProjectChanges {
  return {
    stages: stages
      .filter(stage => stage.id !== stageId)
      .map(stage =>
        stage.originStageId === stageId
          ? {...stage, originStageId: null}
          : stage,
      ),
  };
}
