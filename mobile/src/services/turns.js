/** Gives `inTurn(task)`, which runs each task after the one before has ended, well or badly. */
export function createTurns() {
  let last = Promise.resolve();
  return (task) => {
    const done = last.then(task);
    last = done.catch(() => {});
    return done;
  };
}
