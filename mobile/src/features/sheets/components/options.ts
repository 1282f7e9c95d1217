import { levels, skills } from '@tandem/domain/profiles/traits'
import { skillIcons } from '@/components/traitIcons'
import { skillName } from '@/i18n/format'

export const levelOptions = levels.map((value) => ({ value, label: value }))

export const skillOptions = () => skills.map((value) => ({ value, label: skillName(value), icon: skillIcons[value] }))
