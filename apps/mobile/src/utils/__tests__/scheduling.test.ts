import { coalesceCalls, TaskQueue, Throttle } from "../scheduling";

describe("coalesceCalls", () => {
  it("answers all calls made during a run with one later run", async () => {
    let runCount = 0;
    const runTask = coalesceCalls(async () => ++runCount);

    const results = await Promise.all([runTask(), runTask(), runTask()]);

    expect(results).toEqual([1, 2, 2]);
  });

  it("starts the later run even if the current one fails", async () => {
    const task = jest.fn().mockRejectedValueOnce(new Error("failed")).mockResolvedValue("done");
    const runTask = coalesceCalls(task);

    const [, laterResult] = await Promise.allSettled([runTask(), runTask()]);

    expect(laterResult).toEqual({ status: "fulfilled", value: "done" });
  });
});

describe("Throttle", () => {
  beforeEach(() => jest.useFakeTimers());

  it("runs the first request at once", () => {
    const task = jest.fn();

    new Throttle(task, 100).requestRun();

    expect(task).toHaveBeenCalledTimes(1);
  });

  it("runs all further requests of an interval once, at its end", () => {
    const task = jest.fn();
    const throttle = new Throttle(task, 100);

    throttle.requestRun();
    throttle.requestRun();
    throttle.requestRun();
    jest.advanceTimersByTime(1_000);

    expect(task).toHaveBeenCalledTimes(2);
  });
});

describe("TaskQueue", () => {
  it("starts a task only after the previous one has ended", async () => {
    jest.useFakeTimers();
    const queue = new TaskQueue();
    const secondTask = jest.fn();

    void queue.enqueueTask(() => new Promise((resolve) => setTimeout(resolve, 1_000)));
    void queue.enqueueTask(secondTask);
    await jest.advanceTimersByTimeAsync(999);

    expect(secondTask).not.toHaveBeenCalled();
  });

  it("runs a task after one that has rejected", async () => {
    const queue = new TaskQueue();
    queue.enqueueTask(() => Promise.reject(new Error("Disk full"))).catch(() => undefined);

    await expect(queue.enqueueTask(async () => "done")).resolves.toBe("done");
  });
});
