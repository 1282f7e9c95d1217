import { questionTopics, urgentTopics, type UrgentTopic } from '../question-topics'
import alarms from './examples/alarms.json'
import de from './examples/de.json'
import en from './examples/en.json'
import es from './examples/es.json'
import fr from './examples/fr.json'
import meanings from './examples/meanings.json'
import { featuresOf } from './features'
import { LinearSvm, type Sample } from './svm'
import { Vocabulary } from './vocabulary'
import { PhraseList, Spelling, wordsOf } from './words'

/** `none` stands for greetings, filler and questions that are not about the programme. */
const labels = [...questionTopics, 'none'] as const
type Label = (typeof labels)[number]

export type Scores = Record<Label, number>
export type Scorer = (text: string) => Scores

const languages: Record<Label, { cues: string; examples: string[] }>[] = [en, fr, de, es]
const cuesOf = (label: Label) => languages.flatMap((language) => language[label].cues.split(', '))
const examplesOf = (label: Label) => languages.flatMap((language) => language[label].examples)

type Lexicon = {
  spelling: Spelling
  /** What a word shares with its synonyms in all four languages, so that an example in one teaches the others. */
  meanings: PhraseList<string>
  cues: PhraseList<Label>
  /** Words that make a message urgent whatever else it says. */
  alarms: PhraseList<UrgentTopic>
}

const CUE_BONUS = 0.1
const ALARM_SCORE = 0.8
const SLICE_MS = 8
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2

/** Training needs the topics mixed, and every server must arrive at the same model, so nothing is random. */
function mixed<Item>(items: Item[]): Item[] {
  return items
    .map((item, at) => ({ item, place: (at * GOLDEN_RATIO) % 1 }))
    .sort((a, b) => a.place - b.place)
    .map(({ item }) => item)
}

function* train(): Generator<void, Scorer> {
  const lexicon = yield* buildLexicon()
  const vocabulary = new Vocabulary()
  const samples: Sample[] = []
  for (const [label, name] of labels.entries()) {
    for (const text of [...cuesOf(name), ...examplesOf(name)]) {
      const words = wordsOf(text)
      for (const word of words) lexicon.spelling.add(word)
      samples.push({ label, vector: vocabulary.add(featuresOf(words, lexicon.meanings.find(words))) })
      yield
    }
  }
  for (const sample of samples) {
    sample.vector = vocabulary.weigh(sample.vector)
    yield
  }
  const svm = new LinearSvm(vocabulary.size, labels.length)
  yield* svm.train(mixed(samples))
  return scorerOf(lexicon, vocabulary, svm)
}

function* buildLexicon(): Generator<void, Lexicon> {
  const lexicon: Lexicon = {
    spelling: new Spelling(),
    meanings: new PhraseList(),
    cues: new PhraseList(),
    alarms: new PhraseList(),
  }
  for (const [meaning, words] of Object.entries(meanings)) {
    for (const word of words.split(' ')) lexicon.meanings.add(word, meaning)
    yield
  }
  for (const topic of questionTopics) {
    for (const cue of cuesOf(topic)) lexicon.cues.add(cue, topic)
    yield
  }
  for (const topic of urgentTopics) {
    for (const alarm of Object.values(alarms[topic]).flatMap((list) => list.split(', ')))
      lexicon.alarms.add(alarm, topic)
  }
  return lexicon
}

function scorerOf(lexicon: Lexicon, vocabulary: Vocabulary, svm: LinearSvm): Scorer {
  return (text) => {
    const typed = wordsOf(text)
    const words = typed.map((word) => lexicon.spelling.mend(word))
    const learnt = svm.score(vocabulary.read(featuresOf(words, lexicon.meanings.find(words))))
    const scores = Object.fromEntries(labels.map((label, at) => [label, learnt[at]])) as Scores
    // A long text thins out what was learnt about any one word. Cues and alarms count the same at any length.
    for (const label of new Set(lexicon.cues.find(words))) scores[label] += CUE_BONUS
    for (const topic of lexicon.alarms.find([...typed, ...words])) scores[topic] = Math.max(scores[topic], ALARM_SCORE)
    return scores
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
export const trainedScorer = (): Promise<Scorer> => (scorer ??= runInSlices(train()))
