interface Alarm {
  readonly time: number
  readonly id: number
}

/** A clock with one alarm for each id. */
export class Timeline {
  now = 0
  private readonly dueAt: Float64Array
  /** First come, first served, so that searches among tied edges go breadth first and find short paths. */
  private dueNow: number[] = []
  private served = 0
  /** A binary heap. An alarm that was brought forward stays in it, and is skipped. */
  private later: Alarm[] = []

  constructor(idCount: number) {
    this.dueAt = new Float64Array(idCount).fill(Infinity)
  }

  reset(): void {
    for (const id of this.dueNow) this.dueAt[id] = Infinity
    for (const { id } of this.later) this.dueAt[id] = Infinity
    this.dueNow = []
    this.later = []
    this.served = 0
    this.now = 0
  }

  /** Sets an alarm, unless an earlier one is set. */
  wake(id: number, time: number): void {
    if (time >= this.dueAt[id]!) return
    this.dueAt[id] = time
    if (time === this.now) this.dueNow.push(id)
    else this.push({ time, id })
  }

  /** Moves the clock to the next alarm, of which there must be one, and returns its id. */
  next(): number {
    for (;;) {
      if (this.served === this.dueNow.length) this.advance()
      const id = this.dueNow[this.served++]!
      if (this.dueAt[id] !== this.now) continue
      this.dueAt[id] = Infinity
      return id
    }
  }

  private advance(): void {
    this.now = this.later[0]!.time
    this.dueNow = []
    this.served = 0
    while (this.later[0]?.time === this.now) this.dueNow.push(this.pop().id)
  }

  private push(alarm: Alarm): void {
    const heap = this.later
    let hole = heap.length
    while (hole > 0) {
      const parent = (hole - 1) >> 1
      if (heap[parent]!.time <= alarm.time) break
      heap[hole] = heap[parent]!
      hole = parent
    }
    heap[hole] = alarm
  }

  private pop(): Alarm {
    const heap = this.later
    const earliest = heap[0]!
    const last = heap.pop()!
    let hole = 0
    for (let child = 1; child < heap.length; child = 2 * hole + 1) {
      if (child + 1 < heap.length && heap[child + 1]!.time < heap[child]!.time) child++
      if (last.time <= heap[child]!.time) break
      heap[hole] = heap[child]!
      hole = child
    }
    if (heap.length > 0) heap[hole] = last
    return earliest
  }
}
