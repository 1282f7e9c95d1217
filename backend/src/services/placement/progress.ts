import type { Attempt, PlacementResult, Question } from '@tandem/domain/placement/contract'
import { nextBand } from '@tandem/domain/placement/next-band'
import { placedLevel, scoreBands, type Answer } from '@tandem/domain/placement/score'
import type { AskedItem, AttemptRow } from '../../models/placement'
import { drawItem, type Bank } from './bank/draw'

type Progress = Pick<AttemptRow, 'items' | 'choices'>

const answersOf = ({ items, choices }: Progress): Answer[] =>
  items.slice(0, choices.length).map(({ band, correctIndex }, n) => ({ band, isCorrect: choices[n] === correctIndex }))

export const promptsOf = (items: readonly AskedItem[]) => items.map(({ prompt }) => prompt)

/** Adds the next question, unless the test is over. */
export function askNext(bank: Bank, progress: Progress, earlierPrompts: readonly string[]): Progress {
  const band = nextBand(answersOf(progress))
  if (!band) return progress
  return { ...progress, items: [...progress.items, drawItem(bank, band, promptsOf(progress.items), earlierPrompts)] }
}

function toQuestion({ prompt, options }: AskedItem, number: number): Question {
  const [first = '', second] = prompt.split('\n')
  return { number, passage: second ? first : null, prompt: second ?? first, options }
}

function toResult(answers: Answer[]): PlacementResult {
  const bands = scoreBands(answers).filter(({ asked }) => asked > 0)
  return { level: placedLevel(bands), correct: answers.filter(({ isCorrect }) => isCorrect).length, bands }
}

export function toAttempt({ id, items, choices }: AttemptRow): Attempt {
  const open = items[choices.length]
  return open
    ? { id, question: toQuestion(open, choices.length + 1), result: null }
    : { id, question: null, result: toResult(answersOf({ items, choices })) }
}
