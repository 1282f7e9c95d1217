import type { Translation } from '../../catalogue'

export const messageRefusals: Translation<'messageRefusals'> = {
  oneCard: 'Un mensaje solo puede llevar una ficha, un archivo o un encuentro.',
  noOriginal: 'El mensaje citado no está en este chat.',
  sheetsOnly: 'En un chat solo se puede adjuntar una ficha de actividad.',
}
