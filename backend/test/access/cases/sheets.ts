import { publishSheet, sheetFields, writeSheet } from '../../helpers/sheets'
import { signedInOutsiders } from '../outsiders'

const pendingSheet = async ({ ana }) => ({ sheetId: (await writeSheet(ana)).id })

export default {
  listSheets: { owner: 'ana', alsoOpenTo: ['anotherLearner'] },
  listMySheets: { owner: 'ana', alsoOpenTo: ['anotherLearner'] },
  getSheet: { owner: 'ana', input: pendingSheet },
  saveSheet: { owner: 'ana', input: async (world) => sheetFields(await pendingSheet(world)) },
  deleteSheet: { owner: 'ana', input: pendingSheet },
  listSheetsToModerate: { owner: 'coordinatorA', alsoOpenTo: ['anotherCoordinator'] },
  getSheetCounts: { owner: 'coordinatorA', alsoOpenTo: ['anotherCoordinator'] },
  decideOnSheet: {
    owner: 'coordinatorA',
    async input({ ana }) {
      const { id, revision } = await writeSheet(ana)
      return { sheetId: id, revision, verdict: 'approve' }
    },
  },
  suggestAttachments: { owner: 'coordinatorA', input: ({ ana }) => ({ learnerId: ana.id }) },
  getAttachment: {
    owner: 'ana',
    alsoOpenTo: signedInOutsiders,
    input: async ({ ben, coordinatorB }) => ({ kind: 'sheet', id: (await publishSheet(ben, coordinatorB)).id }),
  },
}
