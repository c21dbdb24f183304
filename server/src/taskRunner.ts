import type { Logger } from "pino";

type Task = () => Promise<void>;

/** Runs the work that no request waits for. A failure is logged with the task's `name`. */
export interface TaskRunner {
  runTask(name: string, task: Task): void;
  /** Runs `task` now and then every `intervalMs`. */
  repeatTask(name: string, intervalMs: number, task: Task): void;
  /** Stops repeating, and waits for the tasks in progress. */
  stop(): Promise<void>;
}

export function createTaskRunner(logger: Logger): TaskRunner {
  const activeRuns = new Set<Promise<void>>();
  const timers: NodeJS.Timeout[] = [];

  function runTask(name: string, task: Task): void {
    const run = task()
      .catch((error: unknown) => logger.error({ err: error, task: name }, "Background task failed"))
      .finally(() => activeRuns.delete(run));
    activeRuns.add(run);
  }

  return {
    runTask,
    repeatTask(name, intervalMs, task) {
      runTask(name, task);
      timers.push(setInterval(() => runTask(name, task), intervalMs));
    },
    async stop() {
      timers.forEach(clearInterval);
      await Promise.all(activeRuns);
    },
  };
}
