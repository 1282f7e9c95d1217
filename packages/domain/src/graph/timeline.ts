/** A binary heap that gives back the earliest event first. */
export class Timeline<Event extends { readonly time: number }> {
  private readonly events: Event[] = []

  add(event: Event): void {
    const { events } = this
    let hole = events.length
    while (hole > 0) {
      const parent = (hole - 1) >> 1
      if (events[parent]!.time <= event.time) break
      events[hole] = events[parent]!
      hole = parent
    }
    events[hole] = event
  }

  takeBefore(time: number): Event | undefined {
    const { events } = this
    if (events.length === 0 || events[0]!.time >= time) return undefined
    const earliest = events[0]!
    const last = events.pop()!
    if (events.length === 0) return earliest
    let hole = 0
    for (let child = 1; child < events.length; child = 2 * hole + 1) {
      if (child + 1 < events.length && events[child + 1]!.time < events[child]!.time) child++
      if (last.time < events[child]!.time) break
      events[hole] = events[child]!
      hole = child
    }
    events[hole] = last
    return earliest
  }
}
