import type {ZodType} from 'zod';
import type {DecodedValue} from './PersistedEntry';

/** Returns `json` if it matches `schema`, else `defaultValue`. */
export function decodeWhole<Value>(
  schema: ZodType<Value>,
  json: unknown,
  defaultValue: Value,
): DecodedValue<Value> {
  const result = schema.safeParse(json);
  return {
    value: result.success ? result.data : defaultValue,
    isComplete: result.success,
  };
}

/** Returns the items of the array `json` that match `itemSchema`. */
export function decodeItems<Item>(
  itemSchema: ZodType<Item>,
  json: unknown,
): DecodedValue<Item[]> {
  if (!Array.isArray(json)) {
    return {value: [], isComplete: false};
  }
  const items = json.flatMap(item => {
    const result = itemSchema.safeParse(item);
    return result.success ? [result.data] : [];
  });
  return {value: items, isComplete: items.length === json.length};
}

/** Returns the fields of the object `json` that match `partialSchema`. */
export function decodeFields<Fields extends object>(
  partialSchema: ZodType<Partial<Fields>>,
  json: unknown,
): DecodedValue<Partial<Fields>> {
  if (typeof json !== 'object' || json === null || Array.isArray(json)) {
    return {value: {}, isComplete: false};
  }
  const singleFieldObjects = Object.entries(json).map(([name, value]) => ({
    [name]: value,
  }));
  const {value, isComplete} = decodeItems(partialSchema, singleFieldObjects);
  return {value: Object.assign({}, ...value), isComplete};
}
