import type { Tone } from '@tandem/theme/colors'
import type { PropsWithChildren, ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { useDense, usePalette } from '@/hooks/useLook'
import { Tappable } from './Tappable'
import { Heading } from './Text'

interface CardProps extends ViewProps {
  title?: string
  /** Beside the title. */
  action?: ReactNode
  /** No padding or gap, for a card of list rows. */
  flush?: boolean
  onPress?: () => void
}

export function Card({ title, action, flush, onPress, className = '', children, ...props }: CardProps) {
  const shape = useDense() ? 'rounded-xl border' : 'rounded-[22px] border-2 border-b-[5px] border-b-edge'
  const classes = `border-line bg-surface ${shape} ${flush ? 'overflow-hidden' : 'gap-3 p-4'} ${className}`
  const content = (
    <>
      {title && (
        <View className={`flex-row items-center justify-between gap-3 ${flush ? 'px-4 pb-1 pt-4' : ''}`}>
          <Heading className="shrink">{title}</Heading>
          {action}
        </View>
      )}
      {children}
    </>
  )
  return onPress ? (
    <Tappable onPress={onPress} className={classes} {...props}>
      {content}
    </Tappable>
  ) : (
    <View className={classes} {...props}>
      {content}
    </View>
  )
}

/** The one saturated card of a screen. Its text takes the `onSolid` tone. */
export function HeroCard({ tone = 'info', children }: PropsWithChildren<{ tone?: Tone }>) {
  const { solid, edge } = usePalette()[tone]
  return (
    <View className="rounded-3xl pb-1.5" style={{ backgroundColor: edge }}>
      <View className="gap-4 overflow-hidden rounded-3xl p-5" style={{ backgroundColor: solid }}>
        <View
          className="absolute -right-12 -top-14 h-36 w-36 rounded-full opacity-40"
          style={{ backgroundColor: edge }}
        />
        {children}
      </View>
    </View>
  )
}
