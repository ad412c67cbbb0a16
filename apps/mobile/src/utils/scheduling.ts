import { ignoreFailure } from "./ignore-failure";

/**
 * Runs `task` one call at a time. Calls made during a run share a single later run, so each caller
 * gets the result of a run that started after its call.
 */
export function coalesceCalls<T>(task: () => Promise<T>): () => Promise<T> {
  let currentRun: Promise<T> | null = null;
  let nextRun: Promise<T> | null = null;

  function startRun(): Promise<T> {
    nextRun = null;
    currentRun = task().finally(() => {
      currentRun = null;
    });
    return currentRun;
  }

  return () => {
    if (nextRun) return nextRun;
    if (!currentRun) return startRun();
    nextRun = currentRun.then(startRun, startRun);
    return nextRun;
  };
}

/** Runs `task` at once when idle, and otherwise once at the end of the current interval. */
export class Throttle {
  private timer: ReturnType<typeof setTimeout> | null = null;
  private isRunPending = false;

  constructor(
    private readonly task: () => void,
    private readonly intervalMs: number,
  ) {}

  requestRun(): void {
    if (this.timer !== null) {
      this.isRunPending = true;
      return;
    }
    this.timer = setTimeout(() => this.flushPendingRun(), this.intervalMs);
    this.task();
  }

  flushPendingRun(): void {
    const { isRunPending } = this;
    this.cancelPendingRun();
    if (isRunPending) this.requestRun();
  }

  cancelPendingRun(): void {
    if (this.timer !== null) clearTimeout(this.timer);
    this.timer = null;
    this.isRunPending = false;
  }
}

/** Runs tasks one at a time, in call order. A task that rejects does not stop the later ones. */
export class TaskQueue {
  private lastTask: Promise<void> = Promise.resolve();

  enqueueTask<T>(task: () => Promise<T>): Promise<T> {
    const result = this.lastTask.then(task);
    this.lastTask = ignoreFailure(result);
    return result;
  }
}
