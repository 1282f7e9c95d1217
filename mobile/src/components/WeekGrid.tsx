import { dayParts, weekdays } from '@tandem/domain/profiles/traits'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDense } from '@/hooks/useLook'
import { formatList } from '@/i18n/format'
import { Icon } from './Icon'
import { Text } from './Text'
import { GRID_TEXT_SCALE, slots } from './week'

interface WeekGridProps {
  label: string
  /** The 21 slots; any above zero is tinted. */
  value: readonly number[]
  /** Slots to stand out with a tick, such as the time in common. */
  highlight?: readonly number[]
}

/** A week to read. AvailabilityGrid is the one to fill in. */
export function WeekGrid({ label, value, highlight }: WeekGridProps) {
  const { t } = useTranslation()
  const height = useDense() ? 'h-6' : 'h-8'
  const marked = highlight ?? value
  const spoken = slots
    .filter(({ index }) => marked[index])
    .map(({ day, part }) => t(`common.week.slot.${part}`, { day }))

  return (
    <View
      accessible
      role="img"
      aria-label={t('common.labelled', { label, value: formatList(spoken) || t('common.week.nothing') })}
      className="max-w-md gap-1"
    >
      <View className="flex-row gap-1 pl-[76px]">
        {weekdays.map((day) => (
          <Text
            key={day}
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={GRID_TEXT_SCALE}
            numberOfLines={1}
            className="-mx-0.5 flex-1 text-center"
          >
            {t(`names.weekdayShort.${day}`)}
          </Text>
        ))}
      </View>
      {dayParts.map((part) => (
        <View key={part} className="flex-row items-center gap-1">
          <Text
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={GRID_TEXT_SCALE}
            numberOfLines={1}
            className="w-[72px]"
          >
            {t(`names.dayPart.${part}`)}
          </Text>
          {slots
            .filter((slot) => slot.part === part)
            .map(({ index }) => {
              const fill = marked[index]
                ? highlight
                  ? 'bg-primary'
                  : 'bg-info'
                : value[index]
                  ? 'border border-info bg-info-soft'
                  : 'bg-sunken'
              return (
                <View key={index} className={`flex-1 items-center justify-center rounded-md ${height} ${fill}`}>
                  {!!marked[index] && <Icon name="check" size={11} tone="onSolid" />}
                </View>
              )
            })}
        </View>
      ))}
    </View>
  )
}
