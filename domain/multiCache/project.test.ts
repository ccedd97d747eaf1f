import {createProject, createStage, projectSchema} from './project';

const emptyProject = createProject({id: 'p1', name: 'Ridge', createdAt: 1});

describe('projectSchema', () => {
  it('accepts a project without any optional field', () => {
    expect(projectSchema.parse(emptyProject)).toEqual(emptyProject);
  });

  it('keeps every optional field', () => {
    const project = {
      ...emptyProject,
      variableInputs: {A: '12×'},
      questions: {A: 'Number of windows'},
      wordSources: {B: {text: 'Linde', method: 'letterSum'}},
      stages: [createStage({id: 's1', pickedReading: 'N 46° 12.042'})],
      pickedReading: 'N 46° 12.420',
    };

    expect(projectSchema.parse(project)).toEqual(project);
  });

  it.each([
    ['an empty name', {name: ''}],
    ['a name of 61 characters', {name: 'a'.repeat(61)}],
    ['notes of 2001 characters', {notes: 'a'.repeat(2001)}],
    ['a template of 201 characters', {template: '1'.repeat(201)}],
    ['an unknown variable name', {variables: {AA: 1}}],
    ['a variable that is a string', {variables: {A: '1'}}],
  ])('rejects %s', (_description, fields) => {
    const result = projectSchema.safeParse({...emptyProject, ...fields});

    expect(result.success).toBe(false);
  });
});
