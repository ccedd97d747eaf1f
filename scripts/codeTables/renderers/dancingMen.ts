import svgPath from 'svgpath';
import {GLYPH_HEIGHT} from '../../../domain/codeTables/types';
import type {Glyph} from '../../../domain/codeTables/types';
import {getRequired} from '../mapping';
import {THIN_STROKE, createCircle} from '../pathData';

const FIGURE_WIDTH = 84;
const HEAD_AND_TRUNK = `${createCircle([42, 18], 9)}M42 27V58`;

/** Limbs on the viewer's right; those on the left are their mirror images. */
const ARMS = {
  u: 'M42 38L70 15',
  h: 'M42 36H73',
  d: 'M42 33L68 54',
  e: 'M42 37H67V16',
  k: 'M42 33L62 43L44 55',
  '-': '',
};
const LEGS = {
  straight: 'M42 58V92h9',
  close: 'M42 58l6 5V92h9',
  spread: 'M42 58L60 92h9',
  bent: 'M42 58L62 73L51 92h10',
  raised: 'M42 59H65V78h9',
  kicking: 'M42 59H74v-10',
};
const LEG_POSES: Record<string, [left: string, right: string]> = {
  apart: [LEGS.spread, LEGS.spread],
  handstand: [LEGS.spread, LEGS.spread],
  together: [LEGS.close, LEGS.close],
  squat: [LEGS.bent, LEGS.bent],
  kneeL: [LEGS.raised, LEGS.straight],
  kneeR: [LEGS.straight, LEGS.raised],
  kickL: [LEGS.kicking, LEGS.straight],
  kickR: [LEGS.straight, LEGS.kicking],
};

/**
 * `value`: the viewer's left and right arm (u up, h horizontal, d down, e elbow
 * bent upwards, k hand on hip, - absent), then a key of `LEG_POSES`.
 */
export function renderDancingMan(value: string): Glyph {
  const [[leftArm, rightArm], legPose] = value.split(',');
  const [leftLeg, rightLeg] = getRequired(LEG_POSES, legPose);
  const leftLimbs = svgPath(getRequired(ARMS, leftArm) + leftLeg)
    .scale(-1, 1)
    .translate(FIGURE_WIDTH, 0)
    .toString();
  const figure =
    HEAD_AND_TRUNK + leftLimbs + getRequired(ARMS, rightArm) + rightLeg;
  return {
    width: FIGURE_WIDTH,
    strokeWidth: THIN_STROKE,
    glyphAsset:
      legPose === 'handstand'
        ? svgPath(figure).scale(1, -1).translate(0, GLYPH_HEIGHT).toString()
        : figure,
  };
}
