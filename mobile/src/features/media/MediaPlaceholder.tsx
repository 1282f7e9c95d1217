import type { MediaKind } from '@tandem/domain/media/media'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon } from '@/components/Icon'
import { Tappable } from '@/components/Tappable'
import { Text } from '@/components/Text'
import type { LoadProblem } from './useMediaUri'

interface MediaPlaceholderProps {
  kind: MediaKind
  problem?: LoadProblem
  onRetry?: () => void
}

const icons = { voice: 'microphone', photo: 'image', gone: 'ban', failed: 'rotate-right' } as const

/** Stands where a voice note or photo has not loaded, and says why. */
export function MediaPlaceholder({ kind, problem, onRetry }: MediaPlaceholderProps) {
  const { t } = useTranslation()
  const layout = `items-center gap-2 ${kind === 'photo' ? 'flex-1 justify-center p-3' : 'min-h-11 flex-row px-1'}`
  const content = (
    <>
      <Icon name={icons[problem ?? kind]} size={18} />
      <Text variant="small" tone="muted" className={`shrink ${kind === 'photo' ? 'text-center' : ''}`}>
        {problem === 'failed' ? t('media.notLoaded') : t(problem ? `media.gone.${kind}` : `media.kind.${kind}`)}
      </Text>
    </>
  )
  if (problem !== 'failed') return <View className={layout}>{content}</View>
  return (
    <Tappable className={layout} onPress={onRetry}>
      {content}
    </Tappable>
  )
}
