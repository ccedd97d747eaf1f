/** A draft is what the review screen edits before it becomes a project. */
import {createFailure, createSuccess} from '../../result';
import type {Result} from '../../result';
import {
  MAX_EXPRESSION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_STAGE_COUNT,
} from '../limits';
import {createProject, createStage, projectSchema} from '../project';
import type {MultiCacheProject} from '../project';
import {setVariableInputs} from '../projectEdits';
import {parseTemplate} from '../template/parseTemplate';
import {isVariableName, sortVariableNames} from '../variables';
import type {VariableMap, VariableName} from '../variables';
import {inspectTemplate} from './inspectTemplate';
import type {TemplateFacts} from './inspectTemplate';
import {isCalculation} from './isCalculation';
import type {Listing} from './parseListing';

export const WAYPOINT_ROLES = ['stage', 'final', 'skipped'] as const;
type WaypointRole = (typeof WAYPOINT_ROLES)[number];

export interface DraftWaypoint extends TemplateFacts {
  template: string;
  name: string;
  role: WaypointRole;
}

export interface ProjectDraft {
  name: string;
  notes: string;
  waypoints: DraftWaypoint[];
  questions: VariableMap<string>;
}

export type DraftEditor = (edit: (draft: ProjectDraft) => ProjectDraft) => void;

/** Names the first part of a draft that exceeds a project limit. */
export interface DraftError {
  code:
    | 'invalid-name'
    | 'notes-too-long'
    | 'formula-too-long'
    | 'question-too-long'
    | 'too-many-stages';
}

/** The review screen shows every waypoint at once. */
export const MAX_DRAFT_WAYPOINT_COUNT = 100;

export function createDraft(
  listing: Listing,
  defaultName: string,
): ProjectDraft {
  const {title, plainText, questions} = listing;
  return {
    name: title !== '' && title.length <= MAX_NAME_LENGTH ? title : defaultName,
    notes: plainText.length <= MAX_NOTES_LENGTH ? plainText : '',
    waypoints: createDraftWaypoints(listing),
    questions,
  };
}

/** A draft has at most one final: the previous one becomes a stage. */
export function setWaypointRole(
  draft: ProjectDraft,
  waypointIndex: number,
  role: WaypointRole,
): ProjectDraft {
  const waypoints = draft.waypoints.map((waypoint, index): DraftWaypoint => {
    if (index === waypointIndex) {
      return {...waypoint, role};
    }
    const isReplacedFinal = role === 'final' && waypoint.role === 'final';
    return isReplacedFinal ? {...waypoint, role: 'stage'} : waypoint;
  });
  return {...draft, waypoints};
}

export function setWaypointTemplate(
  draft: ProjectDraft,
  waypointIndex: number,
  template: string,
): ProjectDraft {
  const {variableNames, error} = inspectTemplate(template);
  const waypoints = draft.waypoints.map((waypoint, index) =>
    index === waypointIndex
      ? {...waypoint, template, variableNames, error}
      : waypoint,
  );
  return {...draft, waypoints};
}

/** Lists the variables that have a question or that a kept waypoint needs. */
export function listDraftVariables({
  waypoints,
  questions,
}: ProjectDraft): VariableName[] {
  return sortVariableNames([
    ...Object.keys(questions).filter(isVariableName),
    ...waypoints
      .filter(({role}) => role !== 'skipped')
      .flatMap(({variableNames}) => variableNames),
  ]);
}

/** Returns whether `question`, such as `A + B`, also becomes the variable's value. */
export function isUsableAsValue(question: string): boolean {
  return question.length <= MAX_EXPRESSION_LENGTH && isCalculation(question);
}

export function convertDraftToProject(
  draft: ProjectDraft,
  createId: () => string,
  createdAt: number,
): Result<MultiCacheProject, DraftError> {
  const questions = Object.entries(draft.questions).filter(
    ([, question]) => question.trim() !== '',
  );
  const calculations = questions.filter(([, text]) => isUsableAsValue(text));
  const project = createProject({
    id: createId(),
    createdAt,
    name: draft.name.trim(),
    notes: draft.notes,
    template:
      draft.waypoints.find(({role}) => role === 'final')?.template ?? '',
    stages: draft.waypoints
      .filter(({role}) => role === 'stage')
      .map(({name, template}) => createStage({id: createId(), name, template})),
    questions: Object.fromEntries(questions),
  });
  const result = projectSchema.safeParse({
    ...project,
    ...setVariableInputs(project, Object.fromEntries(calculations)),
  });
  return result.success
    ? createSuccess(result.data)
    : createFailure({code: getErrorCode(result.error.issues[0].path)});
}

function getErrorCode(path: readonly PropertyKey[]): DraftError['code'] {
  if (path.includes('template')) {
    return 'formula-too-long';
  }
  switch (path[0]) {
    case 'notes':
      return 'notes-too-long';
    case 'questions':
      return 'question-too-long';
    case 'stages':
      return 'too-many-stages';
    default:
      return 'invalid-name';
  }
}

function createDraftWaypoints({waypoints}: Listing): DraftWaypoint[] {
  const formulas = waypoints.filter(({isFormula}) => isFormula).reverse();
  const final =
    formulas.find(({label}) => label.kind === 'final') ??
    formulas.find(({label}) => label.kind !== 'aside') ??
    formulas[0];
  const stages = waypoints
    .filter(waypoint => waypoint !== final && waypoint.label.kind !== 'aside')
    .slice(0, MAX_STAGE_COUNT);
  return waypoints.map(waypoint => {
    const {label, template, ...facts} = waypoint;
    const role = stages.includes(waypoint) ? 'stage' : 'skipped';
    return {
      ...facts,
      template: breakBetweenAxes(template),
      name: label.name,
      role: waypoint === final ? 'final' : role,
    };
  });
}

/** A field would otherwise wrap in the middle of the longitude. */
function breakBetweenAxes(template: string): string {
  const parsed = parseTemplate(template);
  const start = parsed.ok ? (parsed.value.axes[1]?.range.start ?? 0) : 0;
  return template.slice(0, start).replace(/ $/, '\n') + template.slice(start);
}
