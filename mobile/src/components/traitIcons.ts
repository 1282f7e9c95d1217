import type { Interest, Mode, Skill } from '@tandem/domain/profiles/traits'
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
