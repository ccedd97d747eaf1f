import fc from 'fast-check';
import {MAX_NAME_LENGTH} from '../limits';
import {createProject, projectSchema} from '../project';
import {planRestore} from './planRestore';

const PROJECT = createProject({
  id: 'ridge',
  name: 'Ridge walk',
  variables: {A: 1, B: 2},
  createdAt: 1000,
});
const EDITED_PROJECT = {...PROJECT, notes: 'Bring a torch', updatedAt: 2000};
const NO_ADDITIONS = {newProjects: [], copies: [], skippedCount: 1};

const projectArbitrary = fc
  .record({
    id: fc.constantFrom('a', 'a~1', 'a~2', 'b', 'x'.repeat(64)),
    notes: fc.constantFrom('', 'first', 'second'),
  })
  .map(fields => ({...PROJECT, ...fields}));
const storeArbitrary = fc.uniqueArray(projectArbitrary, {
  selector: ({id}) => id,
});
const backupArbitrary = fc.array(projectArbitrary);

function createPlan(existingProjects, backupProjects) {
  return planRestore(existingProjects, backupProjects, name => `${name} (2)`);
}

function applyRestore(existingProjects, backupProjects) {
  const {newProjects, copies} = createPlan(existingProjects, backupProjects);
  return [...existingProjects, ...newProjects, ...copies];
}

describe('planRestore', () => {
  it('adds a project whose id is not in use', () => {
    expect(createPlan([], [PROJECT]).newProjects).toEqual([PROJECT]);
  });

  it('adds another project with the same content', () => {
    const otherProject = {...PROJECT, id: 'chapel', name: 'Chapel trail'};

    expect(createPlan([PROJECT], [otherProject]).newProjects).toHaveLength(1);
  });

  it('skips a project that exists already', () => {
    expect(createPlan([PROJECT], [PROJECT])).toEqual(NO_ADDITIONS);
  });

  it('skips a project that was only renamed', () => {
    const renamedProject = {...PROJECT, name: 'Done', updatedAt: 2000};

    expect(createPlan([renamedProject], [PROJECT])).toEqual(NO_ADDITIONS);
  });

  it('ignores the order of keys', () => {
    const reorderedProject = {...PROJECT, variables: {B: 2, A: 1}};

    expect(createPlan([reorderedProject], [PROJECT])).toEqual(NO_ADDITIONS);
  });

  it('adds another version of a project as a copy', () => {
    expect(createPlan([EDITED_PROJECT], [PROJECT]).copies).toEqual([
      {...PROJECT, id: 'ridge~1', name: 'Ridge walk (2)'},
    ]);
  });

  it('skips a project whose copy has outlived the original', () => {
    const {copies} = createPlan([EDITED_PROJECT], [PROJECT]);

    expect(createPlan(copies, [PROJECT])).toEqual(NO_ADDITIONS);
  });

  it('keeps a name that has no room for the suffix', () => {
    const name = 'n'.repeat(MAX_NAME_LENGTH);

    const {copies} = createPlan([EDITED_PROJECT], [{...PROJECT, name}]);

    expect(copies[0].name).toBe(name);
  });

  it('never reuses an id', () => {
    fc.assert(
      fc.property(storeArbitrary, backupArbitrary, (store, backup) => {
        const ids = applyRestore(store, backup).map(({id}) => id);

        expect(new Set(ids).size).toBe(ids.length);
      }),
    );
  });

  it('adds only valid projects', () => {
    fc.assert(
      fc.property(storeArbitrary, backupArbitrary, (store, backup) => {
        const projects = applyRestore(store, backup);

        expect(projectSchema.array().safeParse(projects).success).toBe(true);
      }),
    );
  });

  it('adds nothing when the same backup is restored again', () => {
    fc.assert(
      fc.property(storeArbitrary, backupArbitrary, (store, backup) => {
        const projects = applyRestore(store, backup);

        expect(applyRestore(projects, backup)).toEqual(projects);
      }),
    );
  });
});
