import { z } from 'zod'
import { route } from '../api/declare'
import { PageRequest, pageOf, QueryFlag } from '../common/paging'
import { Search } from '../common/text'
import { Done, Id, Nothing } from '../common/values'
import { ListedReport, MyReport, NewReport, Report } from './report'
import { NewStep, ReportStep } from './steps'

export const ReportFilter = PageRequest.extend({
  resolved: QueryFlag.default(false).describe('Resolved reports, latest first, in place of the open ones.'),
  learnerId: Id.optional().describe("Only reports by this learner or on this learner's address, resolved ones too."),
  search: Search.describe("Words of either learner's name or of the description. Finds resolved reports too."),
})
export type ReportFilter = z.infer<typeof ReportFilter>

export const reportRoutes = {
  fileReport: route({
    summary: 'Report the partner of an active or ended tandem; the same report again within an hour is stored once',
    method: 'post',
    path: '/me/reports',
    access: 'activeLearner',
    topics: ['reports'],
    input: NewReport,
    output: MyReport,
  }),
  listMyReports: route({
    summary: 'The reports that the learner has filed, latest first',
    method: 'get',
    path: '/me/reports',
    access: 'anyLearner',
    topics: ['reports'],
    input: PageRequest,
    output: pageOf(MyReport),
  }),
  blockPartner: route({
    summary: "Block a tandem's partner for good, which ends every tandem, proposal and call between the two",
    method: 'post',
    path: '/me/tandems/:tandemId/block',
    access: 'activeLearner',
    topics: ['reports', 'me', 'tandems', 'conversations'],
    input: z.object({ tandemId: Id }),
    output: Done,
  }),
  getReportCounts: route({
    summary: 'How many reports the university has not resolved',
    method: 'get',
    path: '/report-counts',
    access: 'coordinator',
    topics: ['reports'],
    input: Nothing,
    output: z.object({ open: z.number() }),
  }),
  listReports: route({
    summary: "Open reports that concern the university's learners, oldest first",
    method: 'get',
    path: '/reports',
    access: 'coordinator',
    topics: ['reports'],
    input: ReportFilter,
    output: pageOf(ListedReport),
  }),
  getReport: route({
    summary: 'One report, with its attached messages',
    method: 'get',
    path: '/reports/:reportId',
    access: 'coordinator',
    topics: ['reports', 'tandems', 'learners'],
    input: z.object({ reportId: Id }),
    output: Report,
  }),
  listReportSteps: route({
    summary: 'What coordinators have done about a report, latest first',
    method: 'get',
    path: '/reports/:reportId/steps',
    access: 'coordinator',
    topics: ['reports'],
    input: PageRequest.extend({ reportId: Id }),
    output: pageOf(ReportStep),
  }),
  takeReportStep: route({
    summary: 'Act on a report, which records who did so and when',
    method: 'post',
    path: '/reports/:reportId/steps',
    access: 'coordinator',
    topics: ['reports', 'tandems', 'learners', 'matching', 'support'],
    input: NewStep,
    output: Done,
  }),
}
