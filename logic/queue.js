/** Gives `enqueue(task)`, which runs tasks one at a time, in order. */
export function createQueue() {
  let tail = Promise.resolve();
  return function enqueue(task) {
    const result = tail.then(task);
    tail = result.catch(() => {});
    return result;
  };
}
