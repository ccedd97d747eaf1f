import {z} from 'zod';
import {useToolDraft} from '../useToolDraft';

const draftSchema = z.object({text: z.string().catch('')});

/** Returns the pasted listing, which is stored until it has become a project. */
export function useListingText(): [string, (text: string) => void] {
  const [draft, updateDraft] = useToolDraft('listing', draftSchema);
  return [draft.text, text => updateDraft({text})];
}
