import {Fragment} from 'react';
import type {ReactElement} from 'react';
import {UNKNOWN_DIGITS} from '../../../domain/multiCache/template/evaluateAxis';
import {AppText} from '../../common/AppText';
import {Highlight} from './Highlight';

/** Still the largest text on the screen, and an axis stays on one line. */
const MAX_RESULT_FONT_SCALE = 1.5;

/** A result in large type, with each unknown digit marked. */
export function CoordinateLines({
  lines,
}: {
  lines: readonly string[];
}): ReactElement {
  const knownParts = lines.join('\n').split(UNKNOWN_DIGITS);
  return (
    <AppText variant="monoMedium" maxFontSizeMultiplier={MAX_RESULT_FONT_SCALE}>
      {knownParts.map((part, index) => (
        <Fragment key={index}>
          {index > 0 && <Highlight tone="warning">{UNKNOWN_DIGITS}</Highlight>}
          {part}
        </Fragment>
      ))}
    </AppText>
  );
}
