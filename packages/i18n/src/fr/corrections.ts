import type { Translation } from '../catalogue'

export const corrections: Translation<'corrections'> = {
  title: 'Correction',
  action: 'Corriger',
  text: 'Comment vous le diriez',
  hint: 'On retient mieux une ou deux corrections qu’une longue liste.',
  note: 'Remarque (facultatif)',
  notePlaceholder: 'Expliquez pourquoi, ou dites ce qui était réussi',
  send: 'Envoyer la correction',
  unchanged: 'Modifiez d’abord quelque chose.',
  removed: { line: 'Original : {{text}}', parts: 'Supprimé : {{parts}}.' },
  added: { line: 'Correction : {{text}}', parts: 'Ajouté : {{parts}}.' },
  arrived: '{{author}} a corrigé « {{original}} » en « {{text}} »',
}
