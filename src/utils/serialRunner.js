/** Returns a function that runs each `operation` after the previous one has settled. */
export function createSerialRunner() {
  let lastOperation = Promise.resolve();
  return (operation) => {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  };
}
