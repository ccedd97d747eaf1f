import drawingSplits from '../../test/vectors/symbol-drawings.json';
import {measureAccuracy, runTrials} from './measureAccuracy';

describe('measureAccuracy', () => {
  it('counts the trials up to and including maxRank', () => {
    const trials = [1, 5, 6, 40].map(rank => ({rank}));

    expect(measureAccuracy(trials, 5)).toBe(0.5);
  });
});

describe('runTrials', () => {
  const tables = drawingSplits.tuning.slice(0, 1);

  it('is reproducible', () => {
    expect(runTrials(tables, 1)).toEqual(runTrials(tables, 1));
  });

  it('ranks the ten triples of five drawings in five repetitions', () => {
    expect(runTrials(tables, 3)).toHaveLength(50);
  });
});

// The held-out tables stay out of the tests, so that fixing a failure cannot tune to them.
describe('symbol search on the tuning drawings', () => {
  it('has the table in the top five for 80% of single drawings', () => {
    expect(
      measureAccuracy(runTrials(drawingSplits.tuning, 1), 5),
    ).toBeGreaterThanOrEqual(0.8);
  });

  it('has the table in the top five for 95% of sets of three', () => {
    expect(
      measureAccuracy(runTrials(drawingSplits.tuning, 3), 5),
    ).toBeGreaterThanOrEqual(0.95);
  });
});
