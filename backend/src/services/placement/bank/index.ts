import type { TestedLanguage } from '@tandem/domain/placement/bands'
import type { Bank } from './draw'
import { english } from './english'
import { french } from './french'
import { german } from './german'
import { spanish } from './spanish'

export const banks: Record<TestedLanguage, Bank> = { en: english, fr: french, de: german, es: spanish }
