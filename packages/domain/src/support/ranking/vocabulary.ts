import type { Features } from './features'

/** A text as numbers: the features that it has, and the weight of each. */
export type Vector = { features: number[]; values: number[] }

/** Numbers the features of the examples, and weighs each by how few examples have it (TF-IDF). */
export class Vocabulary {
  private readonly numbers = new Map<string, number>()
  private readonly examplesWith: number[] = []
  private examples = 0

  get size(): number {
    return this.numbers.size
  }

  /** Counts an example, and gives its vector for `weigh`, which must wait until all are counted. */
  add(example: Features): Vector {
    this.examples++
    const features = [...example.keys()].map((feature) => {
      let number = this.numbers.get(feature)
      if (number === undefined) this.numbers.set(feature, (number = this.size))
      this.examplesWith[number] = (this.examplesWith[number] ?? 0) + 1
      return number
    })
    return { features, values: [...example.values()] }
  }

  /** Applies the rarities, and scales the vector to length 1. */
  weigh({ features, values }: Vector, unknownSquares = 0): Vector {
    const weighed = features.map((feature, at) => values[at]! * this.rarity(this.examplesWith[feature]!))
    const length = Math.sqrt(weighed.reduce((sum, value) => sum + value ** 2, unknownSquares))
    return { features, values: weighed.map((value) => value / length) }
  }

  /** Unknown features count towards the length, so that a text about something else scores low everywhere. */
  read(text: Features): Vector {
    const known: Vector = { features: [], values: [] }
    let unknownSquares = 0
    for (const [feature, value] of text) {
      const number = this.numbers.get(feature)
      if (number === undefined) {
        unknownSquares += (value * this.rarity(0)) ** 2
      } else {
        known.features.push(number)
        known.values.push(value)
      }
    }
    return this.weigh(known, unknownSquares)
  }

  private rarity(examplesWithFeature: number): number {
    return 1 + Math.log((1 + this.examples) / (1 + examplesWithFeature))
  }
}
