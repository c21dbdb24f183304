import { setImmediate } from "node:timers/promises";

import { createLogger } from "../../server/src/createLogger";
import { createTaskRunner } from "../../server/src/taskRunner";
import { setUpFakeIntervals } from "../support/fakeIntervals";

setUpFakeIntervals();

let logEntries: object[];
let tasks: ReturnType<typeof createTaskRunner>;
beforeEach(() => {
  logEntries = [];
  tasks = createTaskRunner(
    createLogger("error", { write: (line) => logEntries.push(JSON.parse(line)) }),
  );
});

test("runs a repeated task at once and after each interval", () => {
  const task = jest.fn().mockResolvedValue(undefined);

  tasks.repeatTask("task", 1000, task);
  jest.advanceTimersByTime(2000);

  expect(task).toHaveBeenCalledTimes(3);
});

test("repeats no task after it has stopped", async () => {
  const task = jest.fn().mockResolvedValue(undefined);
  tasks.repeatTask("task", 1000, task);

  await tasks.stop();
  jest.advanceTimersByTime(1000);

  expect(task).toHaveBeenCalledTimes(1);
});

test("waits for a task in progress when it stops", async () => {
  const onFinished = jest.fn();
  tasks.runTask("task", () => setImmediate().then(onFinished));

  await tasks.stop();

  expect(onFinished).toHaveBeenCalled();
});

test("logs a failure with the task's name", async () => {
  tasks.runTask("deleteRows", () => Promise.reject(new Error("Connection terminated")));

  await tasks.stop();

  expect(logEntries).toMatchObject([
    { task: "deleteRows", err: { message: "Connection terminated" } },
  ]);
});
