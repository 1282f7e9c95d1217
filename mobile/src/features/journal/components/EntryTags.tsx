import type { JournalEntry } from '@tandem/domain/notebook/items'
import { useTranslation } from 'react-i18next'
import { Tag, TagRow } from '@/components/Tag'
import { skillIcons } from '@/components/traits'
import { UnsyncedTag } from '@/features/notebook/syncNotices'
import { skillName } from '@/i18n/format'
import { moodIcons, moodName } from '../describe'

export function EntryTags({ entry: { id, mood, skills, isOtherVersion } }: { entry: JournalEntry }) {
  const { t } = useTranslation()
  return (
    <TagRow>
      <Tag tone="accent" icon={moodIcons[mood]} label={moodName(mood)} />
      {skills.map((skill) => (
        <Tag key={skill} tone="info" icon={skillIcons[skill]} label={skillName(skill)} />
      ))}
      {isOtherVersion && <Tag tone="warning" icon="copy" label={t('journal.otherVersion.tag')} />}
      <UnsyncedTag id={id} />
    </TagRow>
  )
}
