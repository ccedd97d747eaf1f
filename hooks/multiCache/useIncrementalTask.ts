import {useEffect, useState} from 'react';

/** Starts a computation that yields its progress after each short step. */
type Task<Progress> = () => Iterator<Progress, void>;

interface TaskState<Progress> {
  /** The last value that the task yielded. */
  progress: Progress | null;
  status: 'running' | 'finished' | 'cancelled';
}

export interface TaskRun<Progress> extends TaskState<Progress> {
  cancel: () => void;
  restart: () => void;
}

/** Two tasks together leave part of each frame free. */
const SLICE_DURATION_MS = 6;
const RENDER_INTERVAL_MS = 80;
const INITIAL_STATE = {progress: null, status: 'running'} as const;

/** Runs `task` between frames. A different `task` replaces the running one. */
export function useIncrementalTask<Progress>(
  task: Task<Progress> | null,
  isEnabled: boolean = true,
): TaskRun<Progress> {
  const [latest, setLatest] = useState<
    (TaskState<Progress> & {task: Task<Progress> | null}) | null
  >(null);
  const {progress, status} = latest?.task === task ? latest : INITIAL_STATE;
  const isRunning = isEnabled && status === 'running';

  useEffect(() => {
    if (!task || !isRunning) {
      return;
    }
    return runInSlices(task(), state => setLatest({...state, task}));
  }, [isRunning, task]);

  return {
    progress,
    status,
    cancel: () => setLatest({task, progress, status: 'cancelled'}),
    restart: () => setLatest(null),
  };
}

/** Returns a function that stops the iteration. */
function runInSlices<Progress>(
  iterator: Iterator<Progress, void>,
  onChange: (state: TaskState<Progress>) => void,
): () => void {
  let progress: Progress | null = null;
  let renderTime = 0;
  let timer = setTimeout(runSlice, 0);

  function runSlice(): void {
    const deadline = Date.now() + SLICE_DURATION_MS;
    do {
      const step = iterator.next();
      if (step.done) {
        onChange({progress, status: 'finished'});
        return;
      }
      progress = step.value;
    } while (Date.now() < deadline);
    if (deadline - renderTime >= RENDER_INTERVAL_MS) {
      renderTime = deadline;
      onChange({progress, status: 'running'});
    }
    timer = setTimeout(runSlice, 0);
  }

  return () => clearTimeout(timer);
}
