import type { Translation } from '../catalogue'

export const chat: Translation<'chat'> = {
  title: 'Chat',
  languages: '{{languages, language, list, capital}}',
  localTime: 'Il est {{time}} là-bas',
  openProfile: '{{name}}, {{subtitle}}. Ouvrir le profil',
  unread: '{{count}} à lire',
  tip: 'Consacrez la moitié du temps à chaque langue. Appuyez longuement sur un mot pour le garder. Pour améliorer une phrase, ouvrez ⋮ à côté et choisissez Corriger.',
  none: {
    title: 'Nous cherchons votre binôme',
    message: 'Votre chat apparaîtra ici dès que votre tandem sera formé.',
    action: 'Voir où en est la recherche',
  },
  preview: {
    you: 'Vous :',
    draft: 'Brouillon :',
    queued: 'En attente :',
    failed: 'Non envoyé :',
    correction: 'Correction :',
    typing: 'Écrit…',
    none: 'Dites bonjour',
  },
  ended: {
    tag: 'Terminé',
    title: 'Ce tandem est terminé',
    message: 'Vous pouvez toujours lire vos messages.',
    copyDraft: 'Copier le brouillon',
    discardDraft: 'Le supprimer',
    empty: 'Il n’y a aucun message ici',
  },
  starters: {
    title: 'Dites bonjour à {{name}}',
    message: 'Vous avez droit à l’erreur. Partez d’une de ces phrases, ou lancez-vous en {{learning, language}}.',
    hello:
      'Salut ! Je m’appelle {{me}}. J’apprends {{learning, language, le}} et je t’aiderai avec plaisir en {{teaching, language}}.',
    interest: 'Nous avons un centre d’intérêt en commun : {{interest, interest}} ! D’où t’est venue cette passion ?',
    word: 'Quel est ton mot préféré en {{learning, language}}, et pourquoi ?',
    meet: 'Quand es-tu libre pour qu’on se voie ? On pourrait parler moitié en {{learning, language}}, moitié en {{teaching, language}}.',
    talk: 'Quand es-tu libre pour un appel ? On pourrait parler moitié en {{learning, language}}, moitié en {{teaching, language}}.',
  },
}
