import type {Candidate} from '../../../domain/multiCache/search/searchCandidates';

/** Returns text such as `B=4 F=0`. */
export function formatCandidateValues({inputs}: Candidate): string {
  return Object.entries(inputs)
    .map(([name, digits]) => `${name}=${digits}`)
    .sort()
    .join(' ');
}
