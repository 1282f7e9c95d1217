import { z } from 'zod'
import { Language } from '../common/languages'
import { Diagnosis } from './diagnosis'

export const SeatDiagnosis = Diagnosis.extend({
  language: Language,
  isProposed: z.boolean().describe('A partner has been proposed, and a coordinator has yet to confirm.'),
})
export type SeatDiagnosis = z.infer<typeof SeatDiagnosis>
