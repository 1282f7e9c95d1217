import type { Translation } from '../catalogue'

export const navigation: Translation<'navigation'> = {
  appName: 'Tandem',
  main: 'Navigation principale',
  home: 'Accueil',
  chat: 'Chat',
  learn: 'Étudier',
  support: 'Conseil',
  me: 'Moi',
  dashboard: 'Aperçu',
  learners: 'Membres',
  matching: 'Jumelage',
  reports: 'Signalements',
  events: 'Événements',
  sheets: 'Fiches',
  notifications: 'Notifications',
  more: 'Plus',
  signOut: 'Se déconnecter',
  unsent: {
    title_one: '{{count}} élément n’a pas été envoyé',
    title_other: '{{count}} éléments n’ont pas été envoyés',
    message:
      'La déconnexion supprime de cet appareil les brouillons, les messages en attente et les modifications non synchronisées.',
    confirm: 'Se déconnecter et supprimer',
    stay: 'Garder ma session',
  },
}
