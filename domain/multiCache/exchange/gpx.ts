import {escapeUTF8} from 'entities';
import type {LatLon} from '../../coordinates/types';
import {foldAccents} from '../../text/foldAccents';
import type {MultiCacheProject} from '../project';
import type {ProjectSolution} from '../solveProject';

interface GpxWaypoint {
  kind: 'stage' | 'final';
  name: string;
  point: LatLon;
}

/** The translated names of waypoints that have none of their own. */
interface DefaultWaypointNames {
  finalName: string;
  formatStageName: (stageNumber: number) => string;
}

/** The waypoint types of geocaching.com. */
const WAYPOINT_SYMBOLS = {stage: 'Virtual Stage', final: 'Final Location'};

/** About one centimetre. */
const DEGREE_DECIMAL_COUNT = 7;

/** Captures a surrogate pair, or matches what XML 1.0 forbids even when escaped. */
const PAIR_OR_INVALID_CHARACTER =
  /([\ud800-\udbff][\udc00-\udfff])|[^\t\n\r -\ud7ff\ue000-\ufffd]/g;

/** A GPX file cannot carry a warning, so a flagged result and its projections are omitted. */
export function listSolvedWaypoints(
  {stages, final, finalPoint}: ProjectSolution,
  {finalName, formatStageName}: DefaultWaypointNames,
): GpxWaypoint[] {
  const waypoints: GpxWaypoint[] = [];
  const solvedStageIds = new Set<string | null>();
  stages.forEach(({kind, stage, point, summary}, index) => {
    const hasSolvedOrigin =
      kind === 'template' || solvedStageIds.has(stage.originStageId);
    if (point && summary.status === 'solved' && hasSolvedOrigin) {
      solvedStageIds.add(stage.id);
      const name = stage.name.trim() || formatStageName(index + 1);
      waypoints.push({kind: 'stage', name, point});
    }
  });
  if (finalPoint && final.summary.status === 'solved') {
    waypoints.push({kind: 'final', name: finalName, point: finalPoint});
  }
  return waypoints;
}

/** Returns a GPX 1.1 document. The schema prescribes the order of the elements. */
export function formatGpx(
  {name, notes}: MultiCacheProject,
  waypoints: readonly GpxWaypoint[],
): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Cachette" xmlns="http://www.topografix.com/GPX/1/1">',
    '  <metadata>',
    `    <name>${escapeXml(name)}</name>`,
    ...(notes ? [`    <desc>${escapeXml(notes)}</desc>`] : []),
    '  </metadata>',
    ...waypoints.flatMap(waypoint => formatWaypoint(waypoint, name)),
    '</gpx>',
    '',
  ].join('\n');
}

/** Returns a name that every file system and GPS receiver accepts. */
export function formatGpxFileName(projectName: string): string {
  const words = foldAccents(projectName).match(/[a-z\d]+/gi) ?? ['cachette'];
  return `${words.join('-')}.gpx`;
}

/** `projectName` keeps the waypoints of several projects apart in one list. */
function formatWaypoint(
  {kind, name, point}: GpxWaypoint,
  projectName: string,
): string[] {
  const lat = point.lat.toFixed(DEGREE_DECIMAL_COUNT);
  // GPX allows -180 <= lon < 180.
  const lon = point.lon.toFixed(DEGREE_DECIMAL_COUNT).replace(/^180/, '-180');
  return [
    `  <wpt lat="${lat}" lon="${lon}">`,
    `    <name>${escapeXml(`${name} - ${projectName}`)}</name>`,
    `    <sym>${WAYPOINT_SYMBOLS[kind]}</sym>`,
    `    <type>Waypoint|${WAYPOINT_SYMBOLS[kind]}</type>`,
    '  </wpt>',
  ];
}

function escapeXml(text: string): string {
  return escapeUTF8(
    text.replace(PAIR_OR_INVALID_CHARACTER, (_match, pair) => pair ?? ' '),
  );
}
