import type {UnknownAction} from '@reduxjs/toolkit';
import type {RootState} from '../rootReducer';

export interface DecodedValue<Value> {
  /** The valid part of the stored data. */
  value: Value;
  /** False if any part of the stored data was invalid. */
  isComplete: boolean;
}

/** Binds one part of the store to one storage key. */
export interface PersistedEntry<Value> {
  key: string;
  /** Must return the same reference until the value changes. */
  selectValue(state: RootState): Value;
  /** `json` is undefined if the stored text is not JSON. */
  decodeValue(json: unknown): DecodedValue<Value>;
  /**
   * Creates the action that merges `storedValue` into the state. After a failed
   * read it arrives late, so its reducer must keep the edits made since launch.
   */
  restoreValue(storedValue: Value): UnknownAction;
  /** Replaces `JSON.stringify`. */
  serializeValue?(value: Value): string;
}
