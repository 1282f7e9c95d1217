import type { ActivitySheet, SheetSummary } from '@tandem/domain/sheets/sheet'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Divider } from '@/components/ListRow'
import { RichText } from '@/components/RichText'
import { Tag, TagRow } from '@/components/Tag'
import { TextLanguageContext, Text, UserText } from '@/components/Text'
import { skillIcons } from '@/components/traits'
import { languageName, skillName } from '@/i18n/format'

export const statusLooks = {
  pending: { icon: 'hourglass-half', tone: 'warning' },
  approved: { icon: 'circle-check', tone: 'primary' },
  rejected: { icon: 'circle-exclamation', tone: 'danger' },
} as const

export function SheetTags({ sheet: { language, level, skills } }: { sheet: SheetSummary }) {
  return (
    <TagRow>
      <Tag tone="info" label={`${languageName(language)} · ${level}`} />
      {skills.map((skill) => (
        <Tag key={skill} label={skillName(skill)} icon={skillIcons[skill]} />
      ))}
    </TagRow>
  )
}

/** A sheet as it is read: its title, author, tags and instructions. */
export function SheetText({ sheet }: { sheet: ActivitySheet }) {
  const { t } = useTranslation()
  const { title, authorName, universityName, body } = sheet
  return (
    <TextLanguageContext value={sheet.language}>
      <View className="gap-3">
        <View className="gap-1">
          <UserText variant="title" role="heading" aria-level={2}>
            {title}
          </UserText>
          <Text variant="small" tone="muted">
            {t('sheets.byline', { authorName, universityName })}
          </Text>
        </View>
        <SheetTags sheet={sheet} />
        <Divider />
        <RichText text={body} />
      </View>
    </TextLanguageContext>
  )
}

/** "French · B1 · Speaking, Listening" */
export function describeSheet({
  language,
  level,
  skills,
}: Pick<SheetSummary, 'language' | 'level' | 'skills'>): string {
  return [languageName(language), level, skills.map(skillName).join(', ')].join(' · ')
}
