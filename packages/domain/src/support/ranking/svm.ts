import type { Vector } from './vocabulary'

export type Sample = { vector: Vector; label: number }

const PASSES = 3
/** Higher values fit the examples less closely. */
const SOFTNESS = 0.5

/**
 * A linear support vector machine with one score a label: about 1 for a text like that label's examples, and 0 or less
 * for any other. It is trained by dual coordinate descent on the squared hinge loss.
 */
export class LinearSvm {
  private readonly weights: Float32Array

  constructor(
    featureCount: number,
    private readonly labelCount: number,
  ) {
    this.weights = new Float32Array(featureCount * labelCount)
  }

  score({ features, values }: Vector): Float64Array {
    const { weights, labelCount } = this
    const scores = new Float64Array(labelCount)
    for (let at = 0; at < features.length; at++) {
      const row = features[at]! * labelCount
      const value = values[at]!
      for (let label = 0; label < labelCount; label++) scores[label]! += weights[row + label]! * value
    }
    return scores
  }

  /** Yields after each sample, so that the caller can let other work run. Vectors must have length 1. */
  *train(samples: Sample[]): Generator<void> {
    const duals = new Float64Array(samples.length * this.labelCount)
    for (let pass = 0; pass < PASSES; pass++) {
      for (const [at, sample] of samples.entries()) {
        this.learn(sample, duals.subarray(at * this.labelCount))
        yield
      }
    }
  }

  private learn({ vector, label: rightLabel }: Sample, duals: Float64Array): void {
    const { weights, labelCount } = this
    const { features, values } = vector
    const scores = this.score(vector)
    for (let label = 0; label < labelCount; label++) {
      const isRight = label === rightLabel
      const shortfall = isRight ? 1 - scores[label]! : scores[label]!
      const change = Math.max((shortfall - SOFTNESS * duals[label]!) / (1 + SOFTNESS), -duals[label]!)
      if (change === 0) continue
      duals[label]! += change
      const step = isRight ? change : -change
      for (let at = 0; at < features.length; at++) weights[features[at]! * labelCount + label]! += step * values[at]!
    }
  }
}
