import {buildCodeTable} from './buildCodeTable';
import {buildCredits, buildSummary} from './buildIndex';
import {createDefinition} from './testing/createDefinition';

// Jest cannot load fontkit, which needs `import.meta`.
jest.mock('fontkit', () => ({create: () => ({copyright: 'Font authors'})}));

function summarizeCharset(mapping) {
  const definition = createDefinition(mapping);
  return buildSummary(definition, buildCodeTable(definition)).charset;
}

describe('buildSummary', () => {
  it('counts alternative and digit readings into the ranges', () => {
    expect(summarizeCharset('A/1=1 B/C/2=2').ranges).toEqual([
      {first: 'A', last: 'C'},
      {first: '1', last: '2'},
    ]);
  });

  it('orders numbers by value', () => {
    expect(summarizeCharset('100=1 9=2 20=3').ranges).toEqual([
      {first: '9', last: '100'},
    ]);
  });

  it('counts the symbols of an alphabet with gaps', () => {
    expect(summarizeCharset('A=1 B=2 Z=3')).toEqual({
      kind: 'count',
      symbolCount: 3,
    });
  });
});

describe('buildCredits', () => {
  it('lists a font once, however many tables use it', () => {
    const definition = {
      ...createDefinition('F=16A0'),
      fontPackages: ['@fontsource/noto-sans-runic'],
    };

    expect(buildCredits([definition, definition]).fonts).toEqual([
      {
        family: 'Noto Sans Runic',
        license: 'OFL-1.1',
        copyright: 'Font authors',
      },
    ]);
  });
});
