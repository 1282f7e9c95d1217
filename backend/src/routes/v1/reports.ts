import type { reportRoutes } from '@tandem/domain/reports/contract'
import type { RouteHandlers } from '../../lib/dispatch'
import { countOpenReports, getReport, listReports } from '../../services/reports/browse'
import { fileReport } from '../../services/reports/file-report'
import { listMyReports } from '../../services/reports/my-reports'
import { listSteps } from '../../services/reports/steps'
import { blockPartner } from '../../services/use-cases/block-partner'
import { takeStep } from '../../services/use-cases/take-report-step'

export const reportHandlers: RouteHandlers<typeof reportRoutes> = {
  fileReport: ({ actor, input }) => fileReport(actor, input),
  listMyReports: ({ actor, input }) => listMyReports(actor.id, input),
  blockPartner: ({ actor, input }) => blockPartner(actor, input.tandemId),

  getReportCounts: async ({ actor }) => ({ open: await countOpenReports(actor) }),
  listReports: ({ actor, input }) => listReports(actor, input),
  getReport: ({ actor, input }) => getReport(actor, input.reportId),
  listReportSteps: ({ actor, input }) => listSteps(actor, input.reportId, input),
  takeReportStep: ({ actor, input }) => takeStep(actor, input),
}
