import iso6391 from 'iso-639-1'
import { z } from 'zod'
import { fault } from './faults'

export const languageCodes: readonly string[] = iso6391.getAllCodes()

export const Language = z
  .string()
  .trim()
  .toLowerCase()
  .refine((code): boolean => iso6391.validate(code), fault('rules.values.languageCode'))

/** "French" */
export const languageName = (code: string): string => iso6391.getName(code)

/** "Français" */
export const languageOwnName = (code: string): string => iso6391.getNativeName(code)
