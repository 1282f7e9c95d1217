import type { Band } from '@tandem/domain/placement/bands'

/**
 * A prompt is a sentence with a gap, a question, or a short text and a question on the next line. It is unique in its
 * language. The right answer comes first here; the options are shuffled each time they are asked.
 */
export type Item = readonly [prompt: string, right: string, wrong: string, wrong: string, wrong: string]

export type Bank = Record<Band, readonly Item[]>
