import { questionTopics } from '../question-topics'
import de from './examples/de.json'
import en from './examples/en.json'
import es from './examples/es.json'
import fr from './examples/fr.json'
import { featuresOf } from './features'
import { LinearSvm, type Sample } from './svm'
import { Vocabulary } from './vocabulary'

/** `none` stands for greetings, filler and questions that are not about the programme. */
const labels = [...questionTopics, 'none'] as const
type Label = (typeof labels)[number]

export type Scores = Record<Label, number>
export type Scorer = (text: string) => Scores
type Examples = Record<Label, { cues: string; examples: string[] }>

const SLICE_MS = 8
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2

/** Training needs the topics mixed, and every server must arrive at the same model, so nothing is random. */
function mixed<Item>(items: Item[]): Item[] {
  return items
    .map((item, at) => ({ item, place: (at * GOLDEN_RATIO) % 1 }))
    .sort((a, b) => a.place - b.place)
    .map(({ item }) => item)
}

export function* train(languages: Examples[]): Generator<void, Scorer> {
  const vocabulary = new Vocabulary()
  const samples: Sample[] = []
  for (const language of languages) {
    for (const [label, name] of labels.entries()) {
      const { cues, examples } = language[name]
      for (const text of [...cues.split(', '), ...examples]) {
        samples.push({ label, vector: vocabulary.add(featuresOf(text)) })
        yield
      }
    }
  }
  for (const sample of samples) {
    sample.vector = vocabulary.weigh(sample.vector)
    yield
  }
  const svm = new LinearSvm(vocabulary.size, labels.length)
  yield* svm.train(mixed(samples))
  return scorerOf(vocabulary, svm)
}

function scorerOf(vocabulary: Vocabulary, svm: LinearSvm): Scorer {
  return (text) => {
    const scores = svm.score(vocabulary.read(featuresOf(text)))
    return Object.fromEntries(labels.map((label, at) => [label, scores[at]])) as Scores
  }
}

async function runInSlices<Result>(steps: Generator<void, Result>): Promise<Result> {
  for (;;) {
    const sliceEnd = performance.now() + SLICE_MS
    while (performance.now() < sliceEnd) {
      const step = steps.next()
      if (step.done) return step.value
    }
    await new Promise((resolve) => setImmediate(resolve))
  }
}

let scorer: Promise<Scorer> | undefined

/** Trains on first use, in slices between which the server goes on answering. */
export const trainedScorer = (): Promise<Scorer> => (scorer ??= runInSlices(train([en, fr, de, es])))
