import {MAX_NOTES_LENGTH, MAX_STAGE_COUNT} from '../limits';
import {parseListing} from './parseListing';
import {
  convertDraftToProject,
  createDraft,
  listDraftVariables,
  setWaypointRole,
  setWaypointTemplate,
} from './projectDraft';

const LISTING = `Mill trail
Parking: N 47° 22.000 E 008° 32.000
Stage 1: N 47° 22.100 E 008° 32.100
A = number of windows
Stage 2: N 47° 22.A00 E 008° 32.200
B = number of steps
C = A + B
Final: N 47° 22.ABC E 008° 32.300
Bonus: N 47° 22.Z00 E 008° 32.400`;

function readDraft(text) {
  return createDraft(parseListing(text), 'Imported multi');
}

function convertDraft(draft) {
  let idCount = 0;
  return convertDraftToProject(draft, () => `id-${++idCount}`, 1000);
}

function listRoles({waypoints}) {
  return waypoints.map(({role}) => role);
}

function readDraftWithStages(stageCount) {
  const lines = Array.from(
    {length: stageCount},
    (_, index) => `N 47° 22.${100 + index} E 008° 32.000`,
  );
  return readDraft(lines.join('\n'));
}

describe('createDraft', () => {
  it('proposes stages and a final, and skips the car park and the bonus', () => {
    expect(listRoles(readDraft(LISTING))).toEqual([
      'skipped',
      'stage',
      'stage',
      'final',
      'skipped',
    ]);
  });

  it('takes the last formula as the final if none is called so', () => {
    const draft = readDraft(
      'N 47° 22.A00 E 8° 32.100\nN 47° 22.B00 E 8° 32.200',
    );

    expect(listRoles(draft)).toEqual(['stage', 'final']);
  });

  it('takes the formula that is called the final, wherever it stands', () => {
    const draft = readDraft(
      'Final: N 47° 22.A00 E 8° 32.100\nN 47° 22.B00 E 8° 32.200',
    );

    expect(listRoles(draft)).toEqual(['final', 'stage']);
  });

  it('skips the stages above the limit', () => {
    const roles = listRoles(readDraftWithStages(MAX_STAGE_COUNT + 1));

    expect(roles.slice(-2)).toEqual(['stage', 'skipped']);
  });

  it('uses the default name for a listing without a heading', () => {
    expect(readDraft('A = number of windows').name).toBe('Imported multi');
  });

  it('leaves the notes empty if the listing does not fit', () => {
    expect(readDraft(LISTING.padEnd(MAX_NOTES_LENGTH + 1, '!')).notes).toBe('');
  });
});

describe('setWaypointRole', () => {
  it('turns the previous final into a stage', () => {
    const draft = setWaypointRole(readDraft(LISTING), 4, 'final');

    expect(listRoles(draft).slice(3)).toEqual(['stage', 'final']);
  });
});

describe('listDraftVariables', () => {
  it('omits the variables of skipped formulas', () => {
    expect(listDraftVariables(readDraft(LISTING))).toEqual(['A', 'B', 'C']);
  });

  it('follows an edited formula', () => {
    const draft = setWaypointTemplate(readDraft(LISTING), 3, 'N 47° 22.ABD');

    expect(listDraftVariables(draft)).toContain('D');
  });
});

describe('convertDraftToProject', () => {
  it('keeps the name, the text, the stages, the final and the questions', () => {
    expect(convertDraft(readDraft(LISTING)).value).toMatchObject({
      name: 'Mill trail',
      notes: LISTING,
      template: 'N 47° 22.ABC\nE 008° 32.300',
      stages: [
        {name: 'Stage 1', template: 'N 47° 22.100\nE 008° 32.100'},
        {name: 'Stage 2', template: 'N 47° 22.A00\nE 008° 32.200'},
      ],
      questions: {A: 'number of windows', B: 'number of steps', C: 'A + B'},
    });
  });

  it('enters a calculation as the value of its variable', () => {
    expect(convertDraft(readDraft(LISTING)).value.variableInputs).toEqual({
      C: 'A + B',
    });
  });

  it.each(['Haus-Nr', 'DOORS+GATES', 'AGE - 70'])(
    'does not take %j for a calculation',
    question => {
      const draft = {...readDraft(LISTING), questions: {A: question}};

      expect(convertDraft(draft).value.variableInputs).toEqual({});
    },
  );

  it.each([
    ['invalid-name', {name: ' '}],
    ['question-too-long', {questions: {A: 'word '.repeat(61)}}],
    ['notes-too-long', {notes: 'n'.repeat(MAX_NOTES_LENGTH + 1)}],
  ])('fails with %s', (expectedCode, changes) => {
    expect(convertDraft({...readDraft(LISTING), ...changes}).error).toEqual({
      code: expectedCode,
    });
  });

  it('fails for a formula that is too long, instead of cutting it', () => {
    const group = `(${'A+'.repeat(50)}B)`;
    const draft = readDraft(`N 47° 22.${group} E 008° 32.${group}`);

    expect(convertDraft(draft).error).toEqual({code: 'formula-too-long'});
  });

  it('fails for one stage too many', () => {
    const draft = setWaypointRole(
      readDraftWithStages(MAX_STAGE_COUNT + 1),
      MAX_STAGE_COUNT,
      'stage',
    );

    expect(convertDraft(draft).error).toEqual({code: 'too-many-stages'});
  });
});
