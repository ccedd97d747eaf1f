import type {MultiCacheProject} from './project';

interface SerializedProject {
  json: string;
  byteCount: number;
}

/** Projects are immutable, so an edit serializes only the edited one. */
const serializedProjects = new WeakMap<MultiCacheProject, SerializedProject>();

/** Equals `JSON.stringify(projects)`. */
export function serializeProjects(
  projects: readonly MultiCacheProject[],
): string {
  const items = projects.map(project => serializeProject(project).json);
  return `[${items.join(',')}]`;
}

/** Returns the UTF-8 size of `serializeProjects(projects)`. */
export function countProjectBytes(
  projects: readonly MultiCacheProject[],
): number {
  const punctuationCount = Math.max(projects.length + 1, 2);
  return projects.reduce(
    (total, project) => total + serializeProject(project).byteCount,
    punctuationCount,
  );
}

function serializeProject(project: MultiCacheProject): SerializedProject {
  let serialized = serializedProjects.get(project);
  if (!serialized) {
    const json = JSON.stringify(project);
    serialized = {json, byteCount: countUtf8Bytes(json)};
    serializedProjects.set(project, serialized);
  }
  return serialized;
}

/** Each half of a surrogate pair accounts for two of its four bytes. */
function countUtf8Bytes(text: string): number {
  const multiByteText = text.replace(/[^\u0080-\uffff]+/g, '');
  const threeByteText = multiByteText.replace(
    /[\u0080-\u07ff\ud800-\udfff]+/g,
    '',
  );
  return text.length + multiByteText.length + threeByteText.length;
}
