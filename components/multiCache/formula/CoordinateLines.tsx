import {Fragment} from 'react';
import type {ReactElement} from 'react';
import {UNKNOWN_DIGITS} from '../../../domain/multiCache/template/evaluateAxis';
import {AppText} from '../../common/AppText';
import {Highlight} from './Highlight';

/** A result in large type, with each unknown digit marked. */
export function CoordinateLines({
  lines,
}: {
  lines: readonly string[];
}): ReactElement {
  const knownParts = lines.join('\n').split(UNKNOWN_DIGITS);
  return (
    <AppText variant="monoMedium">
      {knownParts.map((part, index) => (
        <Fragment key={index}>
          {index > 0 && <Highlight tone="warning">{UNKNOWN_DIGITS}</Highlight>}
          {part}
        </Fragment>
      ))}
    </AppText>
  );
}
