import {formatDegreesMinutesAxes} from '../coordinates/formats/degreesMinutes';
import type {LatLon} from '../coordinates/types';
import {calculateDistance} from '../geodesy/sphere';
import {listVariableNames} from './expression/expression';
import type {MultiCacheProject, Stage} from './project';
import {
  includeDependencies,
  listMissingVariables,
  resolveVariables,
} from './resolveVariables';
import type {ResolvedVariables} from './resolveVariables';
import type {ResultStatus, ResultSummary} from './resultSummary';
import {solveFormula} from './solveFormula';
import type {FormulaSolution} from './solveFormula';
import {solveProjection} from './solveProjection';
import type {ProjectionSolution} from './solveProjection';
import type {VariableName} from './variables';

type StageSolution = {
  stage: Stage;
  /** Null until the stage has one definite position. */
  point: LatLon | null;
  summary: ResultSummary;
  variableNames: VariableName[];
  /** Null unless this stage and the one before it have a point. */
  distanceFromPreviousM: number | null;
} & (
  | {kind: 'template'; formula: FormulaSolution}
  | {kind: 'projection'; projection: ProjectionSolution}
);

export interface ProjectSolution {
  variables: ResolvedVariables;
  /** The variables that the final or any stage needs. */
  usedVariables: VariableName[];
  missingVariables: VariableName[];
  /** How many of `usedVariables` have a value. */
  foundCount: number;
  stages: StageSolution[];
  final: FormulaSolution;
  /** Null until the final has one definite position. */
  finalPoint: LatLon | null;
  /** From the last stage. */
  finalDistanceM: number | null;
}

/** Evaluates the stages and the final of `project`. */
export function solveProject(project: MultiCacheProject): ProjectSolution {
  const variables = resolveVariables({
    ...project.variables,
    ...project.variableInputs,
  });
  const stages: StageSolution[] = [];
  for (const stage of project.stages ?? []) {
    stages.push(solveStage(stage, stages, variables));
  }
  const final = solveFormula(
    project.template,
    variables,
    project.pickedReading,
  );
  const finalPoint = final.reading?.point ?? null;
  const usedVariables = includeDependencies(
    [
      ...final.references.map(({name}) => name),
      ...stages.flatMap(({variableNames}) => variableNames),
    ],
    variables,
  );
  return {
    variables,
    usedVariables,
    missingVariables: listMissingVariables(usedVariables, variables),
    foundCount: usedVariables.filter(name => variables.values[name]).length,
    stages,
    final,
    finalPoint,
    finalDistanceM: measureFromLastStage(stages, finalPoint),
  };
}

function solveStage(
  stage: Stage,
  earlierStages: readonly StageSolution[],
  variables: ResolvedVariables,
): StageSolution {
  if (stage.kind === 'template') {
    const formula = solveFormula(
      stage.template,
      variables,
      stage.pickedReading,
    );
    const point = formula.reading?.point ?? null;
    return {
      kind: 'template',
      stage,
      formula,
      point,
      summary: formula.summary,
      variableNames: formula.references.map(({name}) => name),
      distanceFromPreviousM: measureFromLastStage(earlierStages, point),
    };
  }
  const origin = earlierStages.find(
    earlier => earlier.stage.id === stage.originStageId,
  );
  const projection = solveProjection(
    stage,
    origin?.point ?? null,
    variables.values,
  );
  const {bearing, distance, point} = projection;
  const variableNames = listVariableNames(
    [bearing.expression, distance.expression].filter(node => node !== null),
  );
  const missingVariables = listMissingVariables(variableNames, variables);
  return {
    kind: 'projection',
    stage,
    projection,
    point,
    summary: {
      status: getProjectionStatus(projection, missingVariables),
      lines: point ? formatDegreesMinutesAxes(point) : [],
      missingVariables,
    },
    variableNames,
    distanceFromPreviousM: measureFromLastStage(earlierStages, point),
  };
}

function getProjectionStatus(
  {bearing, distance, point}: ProjectionSolution,
  missingVariables: readonly VariableName[],
): ResultStatus {
  if (point) {
    return 'solved';
  }
  if (bearing.error || distance.error) {
    return 'error';
  }
  return missingVariables.length > 0 ? 'pending' : 'incomplete';
}

function measureFromLastStage(
  stages: readonly StageSolution[],
  point: LatLon | null,
): number | null {
  const lastPoint = stages[stages.length - 1]?.point;
  return lastPoint && point ? calculateDistance(lastPoint, point) : null;
}
