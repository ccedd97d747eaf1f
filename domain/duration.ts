interface Duration {
  unit: 'seconds' | 'minutes' | 'hours';
  value: number;
}

/** Rounds `durationMs` down to its largest whole unit. A negative duration is 0 s. */
export function roundDownDuration(durationMs: number): Duration {
  const seconds = Math.max(0, Math.floor(durationMs / 1000));
  if (seconds < 60) {
    return {unit: 'seconds', value: seconds};
  }
  if (seconds < 3600) {
    return {unit: 'minutes', value: Math.floor(seconds / 60)};
  }
  return {unit: 'hours', value: Math.floor(seconds / 3600)};
}
