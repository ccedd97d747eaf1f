import {createProject, createStage} from './project';
import {
  appendStage,
  getActiveWordSource,
  removeStage,
  setVariableInputs,
  editWordSource,
} from './projectEdits';

const project = createProject({id: 'p1', name: 'Ridge', createdAt: 1});
const source = {text: 'Linde', method: 'letterSum'} as const;

describe('setVariableInputs', () => {
  it('stores the typed text beside its value', () => {
    expect(setVariableInputs(project, {A: '12×3+4'})).toMatchObject({
      variableInputs: {A: '12×3+4'},
      variables: {A: 40},
    });
  });

  it('stores unfinished text without a value', () => {
    const filled = {...project, variables: {A: 12}};

    expect(setVariableInputs(filled, {A: '12×'})).toMatchObject({
      variableInputs: {A: '12×'},
      variables: {A: null},
    });
  });

  it('recalculates the variables that refer to the edited one', () => {
    const linked = {...project, variableInputs: {B: 'A+1'}};

    expect(setVariableInputs(linked, {A: '4'}).variables?.B).toBe(5);
  });

  it('keeps a number that has no typed text', () => {
    const filled = {...project, variables: {B: 7}};

    expect(setVariableInputs(filled, {A: '4'}).variables?.B).toBe(7);
  });
});

describe('editWordSource', () => {
  const withWord = {...project, ...editWordSource(project, 'A', source)};

  it('stores the source beside its value', () => {
    expect(withWord).toMatchObject({
      wordSources: {A: source},
      variables: {A: 44},
    });
  });

  it('empties the value when its source is erased', () => {
    const changes = editWordSource(withWord, 'A', {...source, text: ''});

    expect(changes.variables?.A).toBeNull();
  });

  it('keeps a value that was typed directly', () => {
    const filled = {...project, variables: {A: 7}};

    expect(editWordSource(filled, 'A', source)).toEqual({
      wordSources: {A: source},
    });
  });

  it('deactivates the source when the value is typed over', () => {
    const edited = {...withWord, ...setVariableInputs(withWord, {A: '45'})};

    expect(getActiveWordSource(edited, 'A')).toBeNull();
  });
});

describe('stage edits', () => {
  const stages = [
    createStage({id: 's1'}),
    createStage({id: 's2', originStageId: 's1'}),
  ];

  it('starts a new stage from the last one', () => {
    const changes = appendStage({...project, stages}, createStage({id: 's3'}));

    expect(changes.stages?.[2].originStageId).toBe('s2');
  });

  it('leaves a projection without origin when that is removed', () => {
    expect(removeStage({...project, stages}, 's1').stages).toMatchObject([
      {id: 's2', originStageId: null},
    ]);
  });
});
