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

/** Stores `source` and makes its value that of variable `name`. */
export function setWordSource(
  project: MultiCacheProject,
  name: VariableName,
  source: WordSource,
): ProjectChanges {
  const wordSources = {...project.wordSources, [name]: source};
  const value = calculateWordValue(source);
  // A source without a value must not erase a value that was typed directly.
  if (value === null && !getActiveWordSource(project, name)) {
    return {wordSources};
  }
  return {
    wordSources,
    ...setVariableInputs(project, {[name]: String(value ?? '')}),
  };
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
