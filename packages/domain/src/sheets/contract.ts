import { z } from 'zod'
import { route } from '../api/declare'
import { Language } from '../common/languages'
import { PageRequest, pageOf } from '../common/paging'
import { Done, Id, Nothing } from '../common/values'
import { Level, Skill } from '../profiles/traits'
import { ActivitySheet, SheetDecision, SheetEdit, SheetStatus, SheetSummary } from './sheet'

export const SheetFilter = z.object({ language: Language, level: Level, skill: Skill }).partial()
export type SheetFilter = z.infer<typeof SheetFilter>

const OneSheet = z.object({ sheetId: Id })

export const sheetRoutes = {
  listSheets: route({
    summary: 'The approved sheets of every university, newest first',
    method: 'get',
    path: '/sheets',
    access: 'activeLearner',
    topics: ['sheets'],
    input: PageRequest.extend(SheetFilter.shape),
    output: pageOf(SheetSummary),
  }),
  listMySheets: route({
    summary: "The learner's own sheets in any status, newest first",
    method: 'get',
    path: '/my-sheets',
    access: 'activeLearner',
    topics: ['sheets'],
    input: PageRequest,
    output: pageOf(SheetSummary),
  }),
  getSheet: route({
    summary: "One sheet. Until it is approved, only its author and their university's coordinators get it.",
    method: 'get',
    path: '/sheets/:sheetId',
    access: 'activeLearnerOrCoordinator',
    topics: ['sheets'],
    input: OneSheet,
    output: ActivitySheet,
  }),
  saveSheet: route({
    summary: 'Write or edit a sheet, which then waits for moderation. The app chooses the id, so a retry adds no copy.',
    method: 'put',
    path: '/sheets/:sheetId',
    access: 'activeLearner',
    topics: ['sheets'],
    input: SheetEdit.extend(OneSheet.shape),
    output: ActivitySheet,
  }),
  deleteSheet: route({
    summary: "Delete one of the learner's own sheets",
    method: 'delete',
    path: '/sheets/:sheetId',
    access: 'activeLearner',
    topics: ['sheets'],
    input: OneSheet,
    output: Done,
  }),
  listSheetsToModerate: route({
    summary: "The sheets of the university's learners: pending ones oldest first, others newest first",
    method: 'get',
    path: '/moderated-sheets',
    access: 'coordinator',
    topics: ['sheets'],
    input: PageRequest.extend({ status: SheetStatus.default('pending') }),
    output: pageOf(SheetSummary),
  }),
  getSheetCounts: route({
    summary: 'How many sheets wait for moderation',
    method: 'get',
    path: '/sheet-counts',
    access: 'coordinator',
    topics: ['sheets'],
    input: Nothing,
    output: z.object({ pending: z.number() }),
  }),
  decideOnSheet: route({
    summary: 'Approve, reject, withdraw or restore a sheet. Refused if it has changed since that revision.',
    method: 'post',
    path: '/sheets/:sheetId/decision',
    access: 'coordinator',
    topics: ['sheets'],
    input: SheetDecision,
    output: Done,
  }),
}
