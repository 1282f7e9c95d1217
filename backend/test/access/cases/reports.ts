const filed = ({ tandem }) => ({ tandemId: tandem.id, reason: 'other', description: 'Made up.' })
const aboutReport = async (world) => ({ reportId: (await world.ana.api.fileReport(filed(world))).id })

export default {
  fileReport: { owner: 'ana', input: filed },
  listMyReports: { owner: 'ana', alsoOpenTo: ['anotherLearner', 'pending', 'rejected', 'suspended'] },
  blockPartner: { owner: 'ana', input: ({ tandem }) => ({ tandemId: tandem.id }) },
  getReportCounts: { owner: 'coordinatorA', alsoOpenTo: ['anotherCoordinator'] },
  listReports: { owner: 'coordinatorA', input: ({ ana }) => ({ learnerId: ana.id }) },
  getReport: { owner: 'coordinatorB', input: aboutReport },
  listReportSteps: { owner: 'coordinatorB', input: aboutReport },
  takeReportStep: {
    owner: 'coordinatorB',
    input: async (world) => ({ ...(await aboutReport(world)), action: 'review' }),
  },
}
