import {useCallback, useMemo} from 'react';
import type {ZodType} from 'zod';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {
  selectToolDraftValues,
  updateToolDraft,
} from '../redux/slices/toolDraftsSlice';

/**
 * Returns the persisted inputs of `toolId` and a function that merges changes into
 * them. Every field of `schema` needs a `.catch()` value, which is its default.
 */
export function useToolDraft<Values extends Record<string, string>>(
  toolId: string,
  schema: ZodType<Values>,
): [Values, (changes: Partial<Values>) => void] {
  const dispatch = useAppDispatch();
  const storedValues = useAppSelector(state =>
    selectToolDraftValues(state, toolId),
  );
  const values = useMemo(
    () => schema.parse(storedValues ?? {}),
    [schema, storedValues],
  );
  const updateValues = useCallback(
    (changes: Partial<Values>) => {
      dispatch(updateToolDraft({toolId, values: changes}));
    },
    [dispatch, toolId],
  );
  return [values, updateValues];
}
