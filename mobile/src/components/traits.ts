import { levels, skills, type Interest, type Mode, type Skill } from '@tandem/domain/profiles/traits'
import { skillName } from '@/i18n/format'
import type { IconName } from './Icon'

export const modeIcons: Record<Mode, IconName> = { in_person: 'mug-hot', online: 'laptop', both: 'earth-europe' }

export const skillIcons: Record<Skill, IconName> = {
  speaking: 'comment',
  writing: 'pen',
  listening: 'headphones',
  reading: 'book-open',
}

export const interestIcons: Record<Interest, IconName> = {
  music: 'music',
  travel: 'plane',
  films: 'film',
  cooking: 'utensils',
  sport: 'futbol',
  reading: 'book',
  games: 'gamepad',
  hiking: 'mountain',
  art: 'palette',
  photography: 'camera',
  history: 'landmark',
  science: 'flask',
  politics: 'scale-balanced',
  dance: 'shoe-prints',
  fashion: 'shirt',
  animals: 'paw',
  theatre: 'masks-theater',
  volunteering: 'hand-holding-heart',
  coding: 'code',
  cycling: 'bicycle',
}

export const levelOptions = levels.map((value) => ({ value, label: value }))

export const skillOptions = () => skills.map((value) => ({ value, label: skillName(value), icon: skillIcons[value] }))
