import {createProject, createStage} from './project';
import type {MultiCacheProject, Stage} from './project';
import {solveProject} from './solveProject';

function solveWith(fields: Partial<MultiCacheProject>) {
  return solveProject(
    createProject({id: 'p1', name: 'Ridge', createdAt: 1, ...fields}),
  );
}

const start = createStage({id: 's1', template: 'N 47° 00.000 E 008° 00.000'});

function solveProjectionWith(fields: Partial<Stage>, origin = start) {
  const stage = createStage({
    id: 's2',
    kind: 'projection',
    originStageId: 's1',
    bearingFormula: 'A×10',
    distanceFormula: 'B00',
    ...fields,
  });
  return solveWith({stages: [origin, stage], variables: {A: 9, B: 10, M: 2}})
    .stages[1];
}

describe('variables of a project', () => {
  it('counts those of the final and of every stage', () => {
    const solution = solveWith({
      template: 'N 47° 22.AB1',
      stages: [createStage({id: 's1', template: 'N 47° 22.BC1'})],
      variables: {A: 1, Z: 2},
    });

    expect(solution).toMatchObject({
      usedVariables: ['A', 'B', 'C'],
      missingVariables: ['B', 'C'],
      foundCount: 1,
    });
  });

  it('keeps them while the formula is half typed', () => {
    const {usedVariables} = solveWith({
      template: 'N 47° 22.ABE E 008° 32.(C x',
    });

    expect(usedVariables).toEqual(['A', 'B', 'C', 'E']);
  });
});

describe('short decimals', () => {
  const template = 'N 46° 12.A E 006° 00.000';
  const pickedReading = 'N 46° 12.060 E 006° 00.000';

  it('yield no point until a reading is picked', () => {
    expect(solveWith({template, variables: {A: 60}}).finalPoint).toBeNull();
  });

  it('yield the point of the picked reading', () => {
    const solution = solveWith({template, variables: {A: 60}, pickedReading});

    expect(solution.finalPoint?.lat).toBeCloseTo(46.201, 9);
  });

  it('need a new pick after a value changes', () => {
    const solution = solveWith({template, variables: {A: 61}, pickedReading});

    expect(solution.finalPoint).toBeNull();
  });
});

describe('surplus decimals', () => {
  it.each(['22.812+A', '22.1A'])(
    'in %s yield no point until a reading is picked',
    minutes => {
      const template = `N 47° ${minutes} E 008° 32.456`;

      expect(solveWith({template, variables: {A: 345}}).finalPoint).toBeNull();
    },
  );
});

describe('stages', () => {
  it('projects with the values of the project', () => {
    expect(solveProjectionWith({}).point).toEqual({
      lat: expect.closeTo(47, 5),
      lon: expect.closeTo(8.01319, 5),
    });
  });

  it.each([
    [{distanceFormula: '250 m'}, 250],
    [{distanceFormula: '(B×25)m'}, 250],
    [{distanceFormula: '250 x m'}, 500],
    [{distanceFormula: '1000 ft', distanceUnit: 'ft'}, 304.8],
    [{bearingFormula: 'A0°'}, 1000],
  ] as const)(
    'measures %j as %d m from the stage before',
    (fields, expected) => {
      expect(solveProjectionWith(fields).distanceFromPreviousM).toBeCloseTo(
        expected,
      );
    },
  );

  it('rejects a bearing above 360°', () => {
    expect(solveProjectionWith({bearingFormula: 'A00'})).toMatchObject({
      point: null,
      projection: {bearing: {error: {code: 'bearing-out-of-range'}}},
    });
  });

  it('rejects a negative distance', () => {
    expect(solveProjectionWith({distanceFormula: 'A-B'})).toMatchObject({
      point: null,
      projection: {distance: {error: {code: 'distance-out-of-range'}}},
    });
  });

  it('does not project from a stage whose reading is not picked', () => {
    const origin = {...start, template: 'N 47° 00.B E 008° 00.000'};

    expect(solveProjectionWith({}, origin).point).toBeNull();
  });

  it('does not project a stage from itself', () => {
    expect(solveProjectionWith({originStageId: 's2'}).point).toBeNull();
  });

  it('measures the final from the last stage', () => {
    const solution = solveWith({
      stages: [start],
      template: 'N 47° 01.000 E 008° 00.000',
    });

    expect(solution.finalDistanceM).toBeCloseTo(1853.25, 1);
  });
});
