/** Runs asynchronous tasks one after another. */
export class TaskQueue {
  private tail: Promise<void> = Promise.resolve();

  run<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.tail.then(task);
    this.tail = result.then(discardOutcome, discardOutcome);
    return result;
  }
}

function discardOutcome(): void {}
