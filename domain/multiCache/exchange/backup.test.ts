import fc from 'fast-check';
import {createProject, createStage} from '../project';
import {formatBackup, formatBackupFileName, parseBackup} from './backup';

const PROJECT = createProject({
  id: 'fountains',
  name: 'Zürcher Brunnen',
  notes: 'Parking at the "Löwen"\n🌲',
  template: 'N 47° 22.A E 008° 32.(B×2)',
  variables: {A: 42, B: null},
  variableInputs: {A: '042', B: '12×'},
  questions: {A: 'Hausnummer'},
  wordSources: {C: {text: 'Linde', method: 'letterSum'}},
  stages: [createStage({id: 'church', name: 'Kirche'})],
  createdAt: 1_700_000_000_000,
});
const BACKUP_TEXT = formatBackup([PROJECT]);

function editBackup(changes) {
  return JSON.stringify({...JSON.parse(BACKUP_TEXT), ...changes});
}

function decodeAsUtf8(text, encoding) {
  return Buffer.from(text, encoding).toString('utf8');
}

describe('parseBackup', () => {
  it('returns every field that formatBackup wrote', () => {
    expect(parseBackup(BACKUP_TEXT)).toEqual({ok: true, value: [PROJECT]});
  });

  it('returns any notes unchanged after UTF-8 encoding', () => {
    const unit = fc.constantFrom('\ufffd', '\ud83c', '\0', '\\', '"', 'é', 'a');

    fc.assert(
      fc.property(fc.string({unit}), notes => {
        const text = decodeAsUtf8(formatBackup([{...PROJECT, notes}]), 'utf8');

        expect(parseBackup(text).value[0].notes).toBe(notes);
      }),
    );
  });

  it('reads a file that an editor indented and saved with a BOM and CRLF', () => {
    const indentedText = JSON.stringify(JSON.parse(BACKUP_TEXT), null, 2);

    const result = parseBackup(`\ufeff${indentedText.replace(/\n/g, '\r\n')}`);

    expect(result.value).toEqual([PROJECT]);
  });

  it('reads a backup that a note app put below a title and into a code fence', () => {
    const text = ['# Cachette', '```json', BACKUP_TEXT, '```'].join('\n');

    expect(parseBackup(text).value).toEqual([PROJECT]);
  });

  it.each([
    ['a blank file', ' \n', 'empty-file'],
    ['plain text', 'A = number of windows', 'not-a-backup'],
    ['a photo', '\ufffd\ufffd\0\0JFIF', 'not-a-backup'],
    ['JSON of another app', '{"projects": []}', 'not-a-backup'],
    ['JSON null', 'null', 'not-a-backup'],
    ['a GPX file', '<?xml version="1.0"?><gpx></gpx>', 'gpx-file'],
    ['a truncated backup', BACKUP_TEXT.slice(0, -20), 'damaged-backup'],
    ['a missing list', editBackup({projects: null}), 'damaged-backup'],
    ['a missing version', editBackup({version: undefined}), 'damaged-backup'],
    ['an empty list', editBackup({projects: []}), 'no-projects'],
    ['version 2', editBackup({version: 2, projects: {}}), 'newer-version'],
    ['Latin-1', decodeAsUtf8(BACKUP_TEXT, 'latin1'), 'wrong-encoding'],
    ['UTF-16', decodeAsUtf8(BACKUP_TEXT, 'utf16le'), 'wrong-encoding'],
  ])('names the cause for %s', (_name, text, expectedCode) => {
    expect(parseBackup(text).error).toEqual({code: expectedCode});
  });

  it('names the project and the field that are invalid', () => {
    const invalidProject = {...PROJECT, name: 'Ridge', variables: {A: 'three'}};

    expect(parseBackup(formatBackup([PROJECT, invalidProject])).error).toEqual({
      code: 'invalid-project',
      projectNumber: 2,
      projectName: 'Ridge',
      fieldPath: 'variables.A',
    });
  });

  it('rejects any other JSON value in place of a project', () => {
    fc.assert(
      fc.property(fc.jsonValue(), value => {
        expect(parseBackup(editBackup({projects: [value]})).ok).toBe(false);
      }),
    );
  });
});

describe('formatBackupFileName', () => {
  it('uses the local calendar day', () => {
    expect(formatBackupFileName(new Date(2025, 2, 7, 23, 59))).toBe(
      'cachette-backup-2025-03-07.json',
    );
  });
});
