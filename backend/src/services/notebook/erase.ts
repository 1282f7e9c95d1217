import { NotebookItemRow, NotebookReceiptRow } from '../../models/notebook'

export async function eraseNotebook(userId: string): Promise<void> {
  await NotebookItemRow.destroy({ where: { userId } })
  await NotebookReceiptRow.destroy({ where: { userId } })
}
