import stringifyWithSortedKeys from 'fast-json-stable-stringify';
import {MAX_NAME_LENGTH} from '../limits';
import type {MultiCacheProject} from '../project';

/** What a restore adds. It changes and removes nothing. */
export interface RestorePlan {
  /** The projects whose id is not in use. */
  newProjects: MultiCacheProject[];
  /** The projects that differ from the one with their id, each under a new id. */
  copies: MultiCacheProject[];
  /** How many projects exist already, as an original or as a copy. */
  skippedCount: number;
}

const COPY_SUFFIX = /~\d+$/;
/** Leaves room for the suffix within the 64 characters of an id. */
const MAX_BASE_ID_LENGTH = 56;

/**
 * Copies have the ids `ID~1`, `ID~2` and so on, so that a second restore of the
 * same file finds them. A name too long for `formatCopyName` stays as it is.
 */
export function planRestore(
  existingProjects: readonly MultiCacheProject[],
  backupProjects: readonly MultiCacheProject[],
  formatCopyName: (name: string) => string,
): RestorePlan {
  const plan: RestorePlan = {newProjects: [], copies: [], skippedCount: 0};
  const usedIds = new Set(existingProjects.map(({id}) => id));
  const contentKeys = new Set(existingProjects.map(createContentKey));
  let copyNumber = 0;

  for (const project of backupProjects) {
    const contentKey = createContentKey(project);
    if (contentKeys.has(contentKey)) {
      plan.skippedCount++;
      continue;
    }
    let id = project.id;
    while (usedIds.has(id)) {
      id = `${getBaseId(project)}~${++copyNumber}`;
    }
    usedIds.add(id);
    contentKeys.add(contentKey);
    if (id === project.id) {
      plan.newProjects.push(project);
    } else {
      const copyName = formatCopyName(project.name);
      const name = copyName.length > MAX_NAME_LENGTH ? project.name : copyName;
      plan.copies.push({...project, id, name});
    }
  }
  return plan;
}

/** Returns the part of the id that a project shares with its copies. */
function getBaseId({id}: MultiCacheProject): string {
  return id.replace(COPY_SUFFIX, '').slice(0, MAX_BASE_ID_LENGTH);
}

/** Equal for versions of one project that differ at most in `name` and `updatedAt`. */
function createContentKey(project: MultiCacheProject): string {
  return stringifyWithSortedKeys({
    ...project,
    id: getBaseId(project),
    name: undefined,
    updatedAt: undefined,
  });
}
