import { Button } from '@/components/Button'
import { useConfirmedDelete } from '@/features/notebook/hooks'

interface DeleteButtonProps {
  itemId: string
  label: string
  question: string
  onDeleted: () => void
}

export function DeleteButton({ itemId, label, question, onDeleted }: DeleteButtonProps) {
  const remove = useConfirmedDelete()
  const press = async () => (await remove(itemId, question)) && onDeleted()
  return <Button small variant="ghost" tone="danger" icon="trash" label={label} onPress={press} />
}
