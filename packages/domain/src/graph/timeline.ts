/** A clock with one alarm for each id. It is reset for each of thousands of searches, so it reuses its arrays. */
export class Timeline {
  now = 0
  private readonly dueAt: Float64Array
  /** First come, first served, so that searches among tied edges go breadth first and find short paths. */
  private readonly dueNow: number[] = []
  private dueNowCount = 0
  private served = 0
  /** A binary heap of the later alarms. An alarm that was brought forward stays in it, and is skipped. */
  private readonly heapIds: number[] = []
  private readonly heapTimes: number[] = []
  private heapSize = 0

  constructor(idCount: number) {
    this.dueAt = new Float64Array(idCount).fill(Infinity)
  }

  reset(): void {
    for (let i = this.served; i < this.dueNowCount; i++) this.dueAt[this.dueNow[i]!] = Infinity
    for (let i = 0; i < this.heapSize; i++) this.dueAt[this.heapIds[i]!] = Infinity
    this.now = this.served = this.dueNowCount = this.heapSize = 0
  }

  /** Sets an alarm, unless an earlier one is set. */
  wake(id: number, time: number): void {
    if (time >= this.dueAt[id]!) return
    this.dueAt[id] = time
    if (time === this.now) this.dueNow[this.dueNowCount++] = id
    else this.push(id, time)
  }

  /** Moves the clock to the next alarm, of which there must be one, and returns its id. */
  next(): number {
    for (;;) {
      if (this.served === this.dueNowCount) this.advance()
      const id = this.dueNow[this.served++]!
      if (this.dueAt[id] !== this.now) continue
      this.dueAt[id] = Infinity
      return id
    }
  }

  private advance(): void {
    if (this.heapSize === 0) throw new Error('No alarm is set.')
    this.now = this.heapTimes[0]!
    this.served = this.dueNowCount = 0
    while (this.heapSize > 0 && this.heapTimes[0] === this.now) this.dueNow[this.dueNowCount++] = this.pop()
  }

  private push(id: number, time: number): void {
    const { heapIds, heapTimes } = this
    let hole = this.heapSize++
    while (hole > 0) {
      const parent = (hole - 1) >> 1
      if (heapTimes[parent]! <= time) break
      heapIds[hole] = heapIds[parent]!
      heapTimes[hole] = heapTimes[parent]!
      hole = parent
    }
    heapIds[hole] = id
    heapTimes[hole] = time
  }

  private pop(): number {
    const { heapIds, heapTimes } = this
    const earliest = heapIds[0]!
    const last = --this.heapSize
    let hole = 0
    for (let child = 1; child < last; child = 2 * hole + 1) {
      if (child + 1 < last && heapTimes[child + 1]! < heapTimes[child]!) child++
      if (heapTimes[last]! <= heapTimes[child]!) break
      heapIds[hole] = heapIds[child]!
      heapTimes[hole] = heapTimes[child]!
      hole = child
    }
    heapIds[hole] = heapIds[last]!
    heapTimes[hole] = heapTimes[last]!
    return earliest
  }
}
