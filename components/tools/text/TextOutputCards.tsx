import {memo} from 'react';
import type {ReactElement} from 'react';
import {findCoordinate} from '../../../domain/autoDecode/findCoordinate';
import {Banner} from '../../common/Banner';
import {ResultCard} from '../ResultCard';
import {FoundCoordinate} from './FoundCoordinate';
import type {TextOutput} from './textOutput';

/** Searching a longer result for a coordinate would not fit into a keystroke's frame. */
const MAX_SEARCHED_LENGTH = 1000;

export const TextOutputCards = memo(function MemoizedTextOutputCards({
  text,
  label,
  warning,
  details,
}: TextOutput): ReactElement {
  const point =
    text && text.length <= MAX_SEARCHED_LENGTH ? findCoordinate(text) : null;
  return (
    <>
      {text ? (
        <ResultCard label={label} text={text}>
          {point && <FoundCoordinate point={point} />}
        </ResultCard>
      ) : null}
      {warning ? <Banner message={warning} /> : null}
      {details}
    </>
  );
});
