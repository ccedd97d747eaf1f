import fc from 'fast-check';
import {XMLParser, XMLValidator} from 'fast-xml-parser';
import {createProject, createStage} from '../project';
import {solveProject} from '../solveProject';
import {formatGpx, formatGpxFileName, listSolvedWaypoints} from './gpx';

const DEFAULT_NAMES = {
  finalName: 'Final',
  formatStageName: stageNumber => `Stage ${stageNumber}`,
};
const SOLVED_TEMPLATE = 'N 47° 30.000 E 008° 15.000';
const PENDING_TEMPLATE = 'N 47° 30.00Z E 008° 15.000';
const FLAGGED_TEMPLATE = 'N 47° 30.(40×30) E 008° 15.000';
const SHORT_DECIMALS = {
  template: 'N 47° 12.A E 008° 15.000',
  variables: {A: 42},
};

function exportGpx(fields) {
  const project = createProject({
    id: 'project',
    name: 'Ridge walk',
    createdAt: 0,
    template: SOLVED_TEMPLATE,
    ...fields,
  });
  const waypoints = listSolvedWaypoints(solveProject(project), DEFAULT_NAMES);
  return formatGpx(project, waypoints);
}

function exportAndParseGpx(fields) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    parseTagValue: false,
    isArray: tagName => tagName === 'wpt',
  });
  return parser.parse(exportGpx(fields)).gpx;
}

describe('formatGpx', () => {
  it('declares GPX 1.1', () => {
    expect(exportAndParseGpx({})).toMatchObject({
      version: '1.1',
      creator: 'Cachette',
      xmlns: 'http://www.topografix.com/GPX/1/1',
    });
  });

  it('writes the final as a waypoint', () => {
    expect(exportAndParseGpx({}).wpt).toEqual([
      {
        lat: '47.5000000',
        lon: '8.2500000',
        name: 'Final - Ridge walk',
        sym: 'Final Location',
        type: 'Waypoint|Final Location',
      },
    ]);
  });

  it('writes south and west as negative degrees', () => {
    const {wpt} = exportAndParseGpx({template: 'S 33° 30.000 W 070° 45.000'});

    expect(wpt[0]).toMatchObject({lat: '-33.5000000', lon: '-70.7500000'});
  });

  it('writes the antimeridian as -180', () => {
    const {wpt} = exportAndParseGpx({template: 'S 16° 48.000 E 180° 00.000'});

    expect(wpt[0].lon).toBe('-180.0000000');
  });

  it('keeps markup in the name and the notes as text', () => {
    const name = '</name><wpt lat="1"/> & 🌲';
    const notes = '<![CDATA[ ]]> <!-- Zürich\nsecond line';

    expect(exportAndParseGpx({name, notes}).metadata).toEqual({
      name,
      desc: notes,
    });
  });

  it('keeps markup in a stage name as text', () => {
    const stage = {id: '1', name: '<b>Mill</b>', template: SOLVED_TEMPLATE};

    const {wpt} = exportAndParseGpx({stages: [createStage(stage)]});

    expect(wpt[0].name).toBe('<b>Mill</b> - Ridge walk');
  });

  it.each([
    ['NUL', '\0'],
    ['a vertical tab', '\v'],
    ['a lone high surrogate', '\ud83c'],
    ['a lone low surrogate', '\udf32'],
    ['U+FFFF', '\uffff'],
  ])('replaces %s, which XML forbids, with a space', (_name, character) => {
    expect(exportGpx({notes: `a${character}b`})).toContain('<desc>a b</desc>');
  });

  it('is well-formed for any name and notes', () => {
    const text = fc.oneof(fc.string(), fc.string({unit: 'binary'}));

    fc.assert(
      fc.property(text, text, (name, notes) => {
        expect(XMLValidator.validate(exportGpx({name, notes}))).toBe(true);
      }),
    );
  });
});

describe('listSolvedWaypoints', () => {
  it('omits an unsolved stage and keeps the number of the next one', () => {
    const stages = [
      createStage({id: '1', template: PENDING_TEMPLATE}),
      createStage({id: '2', template: SOLVED_TEMPLATE}),
    ];

    expect(exportAndParseGpx({stages}).wpt.map(({name}) => name)).toEqual([
      'Stage 2 - Ridge walk',
      'Final - Ridge walk',
    ]);
  });

  it('omits an unsolved final', () => {
    expect(exportAndParseGpx({template: PENDING_TEMPLATE}).wpt).toBeUndefined();
  });

  it('omits short decimals until a reading is picked', () => {
    const stages = [createStage({id: '1', template: SHORT_DECIMALS.template})];

    expect(exportAndParseGpx({...SHORT_DECIMALS, stages}).wpt).toBeUndefined();
  });

  it('omits a final with too many decimals', () => {
    expect(exportAndParseGpx({template: FLAGGED_TEMPLATE}).wpt).toBeUndefined();
  });

  it('omits a flagged stage and the projection from it', () => {
    const stages = [
      createStage({id: '1', template: FLAGGED_TEMPLATE}),
      createStage({
        id: '2',
        kind: 'projection',
        originStageId: '1',
        bearingFormula: '90',
        distanceFormula: '100',
      }),
    ];

    expect(exportAndParseGpx({stages, template: ''}).wpt).toBeUndefined();
  });

  it('uses the picked reading of short decimals', () => {
    const pickedReading = 'N 47° 12.042 E 008° 15.000';

    const {wpt} = exportAndParseGpx({...SHORT_DECIMALS, pickedReading});

    expect(wpt[0].lat).toBe('47.2007000');
  });
});

describe('formatGpxFileName', () => {
  it.each([
    ['Zürich: Brunnen 1/3?', 'Zurich-Brunnen-1-3.gpx'],
    ['../notes', 'notes.gpx'],
    ['🌲', 'cachette.gpx'],
  ])('turns %j into %j', (projectName, expectedFileName) => {
    expect(formatGpxFileName(projectName)).toBe(expectedFileName);
  });
});
