import type { ReactNode } from 'react'
import { View } from 'react-native'
import { HintedLabel } from './HintedLabel'
import { Icon } from './Icon'
import { Tappable } from './Tappable'
import { languageProps } from './Text'

interface RadioCardProps {
  title: string
  hint?: string
  /** The title's, if it is not the app's. */
  language?: string
  leading?: ReactNode
  selected: boolean
  onPress: () => void
}

/** One of a few large choices. They go together in a View with the role `radiogroup`. */
export function RadioCard({ title, hint, language, leading, selected, onPress }: RadioCardProps) {
  const colors = selected ? 'border-info bg-info-soft' : 'border-edge bg-surface'
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      {...languageProps(language)}
      className={`min-h-14 flex-row items-center gap-3 rounded-[20px] border-2 border-b-4 px-4 py-3 ${colors}`}
    >
      {leading}
      <HintedLabel label={title} hint={hint} className="flex-1" />
      <View
        className={`h-6 w-6 items-center justify-center rounded-full border-2 ${selected ? 'border-info bg-info' : 'border-outline bg-surface'}`}
      >
        {selected && <Icon name="check" size={12} tone="onSolid" />}
      </View>
    </Tappable>
  )
}
