import type {Marker} from './findMarkers';
import {RANKS} from './markerForms';
import {splitAroundMarker} from './markerSite';
import type {MarkerSite} from './markerSite';
import {joinLastSentences} from './readQuestionBefore';
import {trimQuestion} from './trimQuestion';

/**
 * Reads a question with its options: `Which tree? oak: A = 3, beech: A = 5`.
 * A variable with only one value belongs to a legend such as `A=1, B=2`.
 */
export function readMultipleChoice(site: MarkerSite): string {
  const {prose, marker} = site;
  const lastOption = findLastOption(site);
  if (readValue(prose, lastOption) === readValue(prose, marker)) {
    return '';
  }
  const {earlierSentences, head} = splitAroundMarker(prose, marker);
  const {tail} = splitAroundMarker(prose, lastOption);
  const options = (head + prose.slice(marker.start, lastOption.end) + tail)
    .replace(/\n/g, '; ')
    .replace(/[\t\ufffc]/g, ' ');
  const question = options.includes('?')
    ? ''
    : joinLastSentences(earlierSentences);
  return trimQuestion(`${question} ${options}`);
}

function findLastOption({marker, laterMarkers}: MarkerSite): Marker {
  let lastOption = marker;
  for (const later of laterMarkers) {
    const isConstant = later.role === 'constant';
    if (isConstant && later.mention.names[0] === marker.mention.names[0]) {
      lastOption = later;
    } else if (isConstant || later.rank === RANKS.explicit) {
      break;
    }
  }
  return lastOption;
}

function readValue(prose: string, {start, end}: Marker): string {
  return prose.slice(start, end).replace(/\D/g, '');
}
