import { QueryState } from '@/components/QueryState'
import { usePagedRead } from '@/hooks/useApi'
import { TandemCard } from './TandemCard'

const tones = ['info', 'accent'] as const

export function ActiveTandems() {
  const tandems = usePagedRead('listMyTandems')
  const active = tandems.items.filter(({ status }) => status === 'active')
  return (
    <QueryState query={tandems}>
      {() =>
        active.map((tandem, index) => <TandemCard key={tandem.id} tandem={tandem} tone={tones[index % tones.length]} />)
      }
    </QueryState>
  )
}
