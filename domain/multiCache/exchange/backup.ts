import {z} from 'zod';
import {createFailure, createSuccess} from '../../result';
import type {Result} from '../../result';
import {projectSchema} from '../project';
import type {MultiCacheProject} from '../project';

const BACKUP_FORMAT = 'cachette-backup';
const BACKUP_VERSION = 1;

/** Fits a full project store even after an editor has indented the file. */
export const MAX_BACKUP_BYTE_COUNT = 10_000_000;

type SyntaxErrorCode =
  'empty-file' | 'gpx-file' | 'damaged-backup' | 'not-a-backup';

export type BackupError =
  | {code: SyntaxErrorCode | 'wrong-encoding' | 'newer-version' | 'no-projects'}
  | {
      code: 'invalid-project';
      /** Counts from 1. */
      projectNumber: number;
      projectName: string | undefined;
      /** Such as `stages.0.template`. */
      fieldPath: string;
    };

const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.number().catch(0),
});

const bodySchema = z.object({
  version: z.literal(BACKUP_VERSION),
  projects: z.array(z.looseObject({})),
});

/** Returns the text of a backup file. See docs/import-export.md. */
export function formatBackup(projects: readonly MultiCacheProject[]): string {
  const backup = {format: BACKUP_FORMAT, version: BACKUP_VERSION, projects};
  // With this escape, a literal U+FFFD always stems from a wrong encoding.
  return JSON.stringify(backup).replace(/\ufffd/g, '\\ufffd');
}

/** The name holds the local calendar day of `date`. */
export function formatBackupFileName(date: Date): string {
  const dateParts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  const isoDate = dateParts.map(part => String(part).padStart(2, '0'));
  return `${BACKUP_FORMAT}-${isoDate.join('-')}.json`;
}

/** Returns all projects of a backup file, or fails if any part of it is invalid. */
export function parseBackup(
  text: string,
): Result<MultiCacheProject[], BackupError> {
  if (isBackupInWrongEncoding(text)) {
    return createFailure({code: 'wrong-encoding'});
  }
  let json: unknown;
  try {
    // Editors and note apps add a byte order mark, a title or a code fence.
    json = JSON.parse(text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1));
  } catch {
    return createFailure({code: classifySyntaxError(text)});
  }
  const header = headerSchema.safeParse(json);
  if (!header.success) {
    return createFailure({code: 'not-a-backup'});
  }
  if (header.data.version > BACKUP_VERSION) {
    return createFailure({code: 'newer-version'});
  }
  const body = bodySchema.safeParse(json);
  return body.success
    ? validateProjects(body.data.projects)
    : createFailure({code: 'damaged-backup'});
}

function validateProjects(
  items: readonly Record<string, unknown>[],
): Result<MultiCacheProject[], BackupError> {
  const projects: MultiCacheProject[] = [];
  for (const item of items) {
    const project = projectSchema.safeParse(item);
    if (!project.success) {
      return createFailure({
        code: 'invalid-project',
        projectNumber: projects.length + 1,
        projectName: projectSchema.shape.name.safeParse(item.name).data,
        fieldPath: project.error.issues[0].path.join('.'),
      });
    }
    projects.push(project.data);
  }
  return projects.length > 0
    ? createSuccess(projects)
    : createFailure({code: 'no-projects'});
}

/** Read as UTF-8, Windows-1252 loses its accents and UTF-16 gains NUL characters. */
function isBackupInWrongEncoding(text: string): boolean {
  return (
    (text.includes(BACKUP_FORMAT) && text.includes('\ufffd')) ||
    text.includes([...BACKUP_FORMAT].join('\0'))
  );
}

function classifySyntaxError(text: string): SyntaxErrorCode {
  if (text.trim() === '') {
    return 'empty-file';
  }
  if (text.includes(BACKUP_FORMAT)) {
    return 'damaged-backup';
  }
  return text.includes('<gpx') ? 'gpx-file' : 'not-a-backup';
}
