import type { Level } from '../profiles/traits'
import { bands, type Band } from './bands'

export const PASS_PERCENT = 70

export interface Answer {
  band: Band
  isCorrect: boolean
}

export interface BandScore {
  band: Band
  asked: number
  correct: number
}

/** One score for each band, lowest first, asked or not. */
export function scoreBands(answers: readonly Answer[]): BandScore[] {
  return bands.map((band) => {
    const inBand = answers.filter((answer) => answer.band === band)
    return { band, asked: inBand.length, correct: inBand.filter(({ isCorrect }) => isCorrect).length }
  })
}

export const isPassed = ({ asked, correct }: BandScore) => asked > 0 && correct * 100 >= asked * PASS_PERCENT

/** The highest band passed, whatever happened below it. */
export const placedLevel = (scores: readonly BandScore[]): Level => scores.filter(isPassed).at(-1)?.band ?? 'A0'
