import { Screen } from '@/components/Screen'
import { useAccount } from '@/hooks/useSession'

export function HomeScreen() {
  return <Screen title={useAccount().displayName} />
}
