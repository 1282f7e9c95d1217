import { dayParts, weekdays, type Availability } from '@tandem/domain/profiles/traits'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useCramped } from '@/hooks/useLook'
import { arrowGroup, arrowRow } from '@/services/arrowKeys'
import { Chip } from './Chips'
import { Field, type FieldProps } from './Field'
import { Icon } from './Icon'
import { Tappable } from './Tappable'
import { Text } from './Text'
import { allFree, GRID_TEXT_SCALE, isWeekend, slots, toggleSlots, type Slot } from './week'

const presets = [
  { name: 'weekdayEvenings', inGroup: (slot: Slot) => slot.part === 'evening' && !isWeekend(slot) },
  { name: 'weekends', inGroup: isWeekend },
  { name: 'anyTime', inGroup: () => true },
] as const

interface AvailabilityGridProps extends FieldProps {
  value: Availability
  onChange: (value: Availability) => void
}

/** A week to fill in: by slot, by day, by part of the day or by preset. */
export function AvailabilityGrid({ value, onChange, ...field }: AvailabilityGridProps) {
  const { t } = useTranslation()
  const cramped = useCramped()
  const toggle = (inGroup: (slot: Slot) => boolean) => () => onChange(toggleSlots(value, inGroup))

  return (
    <Field {...field}>
      <View className="flex-row flex-wrap gap-2">
        {presets.map(({ name, inGroup }) => (
          <Chip
            key={name}
            role="checkbox"
            aria-checked={allFree(value, inGroup)}
            selected={allFree(value, inGroup)}
            label={t(`common.week.${name}`)}
            onPress={toggle(inGroup)}
          />
        ))}
      </View>
      <View {...arrowGroup} className="gap-1.5">
        <View {...arrowRow} className="-mr-[3px] flex-row pl-[47px]">
          {dayParts.map((part) => (
            <Tappable
              key={part}
              aria-label={t(`common.week.everyDay.${part}`)}
              onPress={toggle((slot) => slot.part === part)}
              className="min-h-11 flex-1 items-center justify-center"
            >
              <Text
                variant="label"
                tone="info"
                maxFontSizeMultiplier={GRID_TEXT_SCALE}
                numberOfLines={1}
                style={cramped && { fontSize: 12 }}
              >
                {t(`names.dayPart.${part}`)}
              </Text>
              <Text variant="caption" tone="muted" maxFontSizeMultiplier={GRID_TEXT_SCALE}>
                {t(`names.dayPartHours.${part}`)}
              </Text>
            </Tappable>
          ))}
        </View>
        {weekdays.map((day) => (
          <View key={day} {...arrowRow} className="flex-row gap-1.5">
            <Tappable
              aria-label={t('common.week.allDay', { day })}
              onPress={toggle((slot) => slot.day === day)}
              className="w-11 justify-center"
            >
              <Text variant="label" tone="info" maxFontSizeMultiplier={GRID_TEXT_SCALE}>
                {t(`names.weekdayShort.${day}`)}
              </Text>
            </Tappable>
            {slots
              .filter((slot) => slot.day === day)
              .map(({ part, index }) => (
                <Tappable
                  key={part}
                  role="checkbox"
                  aria-checked={value[index] === 1}
                  aria-label={t(`common.week.slot.${part}`, { day })}
                  onPress={toggle((slot) => slot.index === index)}
                  className={`h-11 flex-1 items-center justify-center rounded-xl border-2 ${value[index] ? 'border-primary bg-primary' : 'border-edge bg-surface'}`}
                >
                  {value[index] === 1 && <Icon name="check" tone="onSolid" />}
                </Tappable>
              ))}
          </View>
        ))}
      </View>
    </Field>
  )
}
