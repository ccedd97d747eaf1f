import type {KeyValueStorage} from '../../services/KeyValueStorage';
import type {AppStore} from '../createStore';
import {
  clearStorageFailure,
  reportStorageFailure,
  setHasCorruptData,
} from '../slices/storageStatusSlice';
import type {PersistedEntry} from './PersistedEntry';

const WRITE_DELAY_MS = 250;

/**
 * Keeps one storage key equal to its part of the store. It never overwrites data
 * that it could not read: a write waits for a successful read, and corrupt text is
 * first copied to a recovery key.
 */
export class EntrySynchronizer<Value> {
  private hasRead = false;
  private corruptText: string | null = null;
  /** The last value that needs no write. */
  private savedValue: Value;
  /** The last value for which a write was considered. */
  private observedValue: Value;
  private writeTimer: ReturnType<typeof setTimeout> | undefined;
  private operationQueue: Promise<void> = Promise.resolve();

  constructor(
    private readonly entry: PersistedEntry<Value>,
    private readonly store: AppStore,
    private readonly storage: KeyValueStorage,
  ) {
    this.savedValue = this.getCurrentValue();
    this.observedValue = this.savedValue;
  }

  /** Coalesces all changes within `WRITE_DELAY_MS` into one write. */
  scheduleWriteIfChanged(): void {
    const value = this.getCurrentValue();
    if (value !== this.observedValue && this.writeTimer === undefined) {
      this.writeTimer = setTimeout(() => this.synchronize(), WRITE_DELAY_MS);
    }
    this.observedValue = value;
  }

  /** Runs the outstanding read and write after all earlier ones. Never rejects. */
  synchronize(): Promise<void> {
    clearTimeout(this.writeTimer);
    this.writeTimer = undefined;
    this.operationQueue = this.operationQueue.then(() => this.runOperations());
    return this.operationQueue;
  }

  private async runOperations(): Promise<void> {
    const {key} = this.entry;
    try {
      if (!this.hasRead) {
        await this.readValue();
      }
      if (this.hasUnsavedEdits() || this.corruptText !== null) {
        await this.writeValue();
      }
      this.store.dispatch(clearStorageFailure({key}));
    } catch {
      const operation = this.hasUnsavedEdits() ? 'write' : 'read';
      this.store.dispatch(reportStorageFailure({key, operation}));
    }
  }

  private async readValue(): Promise<void> {
    const text = await this.storage.getItem(this.entry.key);
    if (text !== null) {
      const {value, isComplete} = this.entry.decodeValue(parseJson(text));
      const hadUnsavedEdits = this.hasUnsavedEdits();
      this.store.dispatch(this.entry.restoreValue(value));
      if (!hadUnsavedEdits) {
        this.savedValue = this.getCurrentValue();
      }
      if (!isComplete) {
        this.corruptText = text;
        this.store.dispatch(setHasCorruptData(true));
      }
    }
    this.hasRead = true;
  }

  private async writeValue(): Promise<void> {
    const {key, serializeValue = JSON.stringify} = this.entry;
    if (this.corruptText !== null) {
      await this.storage.setItem(
        `${key}:recovery:${Date.now()}`,
        this.corruptText,
      );
      this.corruptText = null;
    }
    const value = this.getCurrentValue();
    await this.storage.setItem(key, serializeValue(value));
    this.savedValue = value;
  }

  private hasUnsavedEdits(): boolean {
    return this.getCurrentValue() !== this.savedValue;
  }

  private getCurrentValue(): Value {
    return this.entry.selectValue(this.store.getState());
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
