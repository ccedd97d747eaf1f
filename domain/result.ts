interface Success<Value> {
  ok: true;
  value: Value;
}

export interface Failure<DomainError> {
  ok: false;
  error: DomainError;
}

/** The outcome of a computation whose input can be invalid. */
export type Result<Value, DomainError extends {code: string}> =
  Success<Value> | Failure<DomainError>;

export function createSuccess<Value>(value: Value): Success<Value> {
  return {ok: true, value};
}

export function createFailure<const DomainError extends {code: string}>(
  error: DomainError,
): Failure<DomainError> {
  return {ok: false, error};
}
