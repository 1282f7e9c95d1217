import type { Translation } from '../catalogue'

export const cards: Translation<'cards'> = {
  kind: { sheet: 'Fiche d’activité', event: 'Événement' },
  attach: 'Joindre une fiche ou un événement',
  titleFor: 'Joindre pour {{name}}',
  kinds: 'Élément à joindre',
  tabs: { sheet: 'Fiches', event: 'Événements' },
  search: 'Rechercher par titre',
  preview: 'Lire « {{title}} »',
  attachThis: 'Joindre cette fiche',
  remove: 'Retirer la pièce jointe',
  online: 'En ligne',
  leadIn: {
    sheet: 'Voici une activité à essayer avec votre binôme.',
    event: 'Cet événement serait une bonne occasion de pratiquer.',
  },
  fit: {
    level: 'À son niveau',
    above_one: '{{count}} niveau au-dessus',
    above_other: '{{count}} niveaux au-dessus',
    below_one: '{{count}} niveau en dessous',
    below_other: '{{count}} niveaux en dessous',
    goal: 'Objectif : {{skills}}',
    free: 'Libre à cette heure',
    registered: 'Inscription déjà faite',
    sentBefore: 'Déjà partagé',
  },
  empty: {
    sheet:
      'Aucune fiche validée n’est proche de son niveau. Cherchez par titre pour en trouver une dans ses langues, tous niveaux confondus.',
    event: 'Aucun événement à venir n’a de place pour cette personne.',
    search: 'Aucun titre accessible à cette personne ne contient ces mots.',
    inactive: 'Seuls les membres actifs peuvent ouvrir les fiches et les événements.',
    title: 'Rien à joindre',
  },
  state: {
    gone: 'N’est plus disponible',
    locked: 'Réservé aux membres actifs',
    cancelled: 'Annulé',
    started: 'Cette date est passée',
    full: 'Complet',
  },
}
