import { levels, skills } from '@tandem/domain/profiles/traits'
import { skillName } from '@/i18n/format'
import { skillIcons } from './traitIcons'

export const levelOptions = levels.map((value) => ({ value, label: value }))

export const skillOptions = () => skills.map((value) => ({ value, label: skillName(value), icon: skillIcons[value] }))
