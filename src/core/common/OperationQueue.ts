/** Runs asynchronous operations one at a time, in the order of their submission. */
export class OperationQueue {
  private lastOperation: Promise<unknown> = Promise.resolve();

  /** Settles as `operation` does. A rejection does not affect later operations. */
  enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation);
    this.lastOperation = result.catch(() => undefined);
    return result;
  }
}
