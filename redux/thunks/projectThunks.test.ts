import {
  EDIT_RESERVE_BYTE_COUNT,
  MAX_PROJECTS_BYTE_COUNT,
} from '../../domain/multiCache/limits';
import {createFakeServices} from '../../test/fakes/createFakeServices';
import {FOUNTAINS, createProjectsOfSize} from '../../test/fixtures/projects';
import {createStore} from '../createStore';
import {selectProjects, setProjects} from '../slices/projectsSlice';
import {addProjects, editProject} from './projectThunks';

function createStoreOfSize(minByteCount) {
  const store = createStore(createFakeServices());
  store.dispatch(setProjects(createProjectsOfSize(minByteCount)));
  return store;
}

const ADDITION_LIMIT = MAX_PROJECTS_BYTE_COUNT - EDIT_RESERVE_BYTE_COUNT;

describe('addProjects', () => {
  it('adds none of several projects if only some fit', () => {
    const store = createStoreOfSize(ADDITION_LIMIT - 20_000);
    const projects = selectProjects(store.getState());
    const newProjects = Array.from({length: 100}, (_, index) => ({
      ...FOUNTAINS,
      id: `new-${index}`,
    }));

    const result = store.dispatch(addProjects(newProjects));

    expect(result).toEqual({ok: false, error: {code: 'storage-full'}});
    expect(selectProjects(store.getState())).toBe(projects);
  });
});

describe('editProject', () => {
  it.each([
    [
      'accepts growth when no new project fits',
      ADDITION_LIMIT,
      {template: 'A'},
      true,
    ],
    [
      'refuses growth at the limit',
      MAX_PROJECTS_BYTE_COUNT,
      {template: 'A'},
      false,
    ],
    [
      'accepts shrinking at the limit',
      MAX_PROJECTS_BYTE_COUNT,
      {notes: ''},
      true,
    ],
  ])('%s', (_description, byteCount, changes, expected) => {
    const store = createStoreOfSize(byteCount);

    const result = store.dispatch(editProject('filler-0', () => changes));

    expect(result.ok).toBe(expected);
  });
});
