/** Runs the tasks given to it one after another. */
export function createSerialQueue() {
  let last: Promise<unknown> = Promise.resolve()
  return <Result>(task: () => Promise<Result>): Promise<Result> => {
    const result = last.then(task)
    last = result.catch(ignore)
    return result
  }
}

export function ignore() {}
