/**
 * An invented landscape, defined as scalar fields over pixel coordinates at
 * tile zoom 16. Every field is periodic, so tiles join without seams.
 */

export type ScalarField = (x: number, y: number) => number;

export const TERRAIN_PERIOD = 2048;

/** Cycles per period along x and y, phase in radians, and amplitude. */
type Wave = readonly [number, number, number, number];

function sumWaves(...waves: Wave[]): ScalarField {
  return (x, y) =>
    waves.reduce((sum, [cyclesX, cyclesY, phase, amplitude]) => {
      const turns = (cyclesX * x + cyclesY * y) / TERRAIN_PERIOD;
      return sum + amplitude * Math.sin(2 * Math.PI * turns + phase);
    }, 0);
}

const getValleyShift = sumWaves([0, 1, 0.6, 170], [1, 2, 2.1, 55]);
const getMeanderShift = sumWaves([0, 5, 1, 26], [1, 9, 4, 11]);
const getRoughness = sumWaves(
  [1, 2, 0.3, 0.2],
  [-2, 3, 1.7, 0.15],
  [3, 5, 4.1, 0.07],
  [-6, 4, 2.2, 0.05],
  [5, -9, 5, 0.025],
  [13, 8, 0.9, 0.012],
  [-11, 19, 3.3, 0.006],
);
const getPatchiness = sumWaves(
  [3, -2, 1, 0.5],
  [2, 5, 3, 0.35],
  [-8, 5, 5.5, 0.2],
  [11, 13, 2, 0.1],
  [-23, 17, 0.4, 0.05],
);

/** Zero along both valley floors and ±1 on the ridges between them. */
const getValleyProfile: ScalarField = (x, y) =>
  Math.sin((2 * Math.PI * (x + getValleyShift(x, y))) / TERRAIN_PERIOD);

/** Metres above the valley floor. */
export const getElevation: ScalarField = (x, y) =>
  400 * getValleyProfile(x, y) ** 2 * (0.8 + getRoughness(x, y));

/** Positive on slopes that face away from a light in the north-west. */
export const getShade: ScalarField = (x, y) =>
  getElevation(x - 1, y - 1) - getElevation(x, y);

// Areas lie where their field is positive.

export const getForest: ScalarField = (x, y) =>
  getPatchiness(x, y) + 0.6 - Math.abs(getElevation(x, y) - 220) / 170;

export const getVillage: ScalarField = (x, y) =>
  getPatchiness(y, x) + 0.3 - getElevation(x, y) / 70;

// Lines run where their field is zero.

export const getRiver: ScalarField = (x, y) =>
  getValleyProfile(x + getMeanderShift(x, y), y);

export const getMainRoad: ScalarField = (x, y) => getValleyProfile(x + 70, y);

export const getMinorRoad: ScalarField = (x, y) =>
  getValleyProfile(y + 60 * getPatchiness(x, y), 2 * x) +
  0.9 * getValleyProfile(x - 90, y);

export const getTrail: ScalarField = (x, y) =>
  getRoughness(x + 300, y + 150) + 0.05 * getPatchiness(x, y);
