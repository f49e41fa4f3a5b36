/** Runs each task once those handed in before it have settled. */
export type Lock = <Result>(task: () => Promise<Result>) => Promise<Result>;

export function takeTurns(): Lock {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const turn = last.then(task, task);
    last = turn;
    return turn;
  };
}
