import type { Translation } from '../catalogue'

export const placement: Translation<'placement'> = {
  title: 'Test de niveau {{language, language, de}}',
  invitation:
    '{{total}} questions courtes qui s’adaptent à vous. Votre niveau nous aide à trouver le binôme qui vous convient.',
  start: 'Passer le test de niveau',
  retake: 'Repasser le test',
  resume: 'Reprendre à la question {{number}}',
  startOver: {
    label: 'Recommencer',
    title: 'Recommencer le test ?',
    message: 'Les réponses déjà données seront effacées.',
  },
  current: 'Votre niveau actuel : {{level}}',
  needsConnection: 'Vous êtes hors ligne. Le test nécessite une connexion.',
  offlineHint: 'Vos réponses sont enregistrées. Le test reprendra au retour de la connexion.',
  progress: 'Question {{number}} sur {{total}}',
  fillGap: 'Complétez la phrase',
  chooseAnswer: 'Choisissez la réponse',
  read: 'Lisez, puis répondez',
  gap: 'à compléter',
  dontKnow: 'Je ne sais pas',
  next: 'Suivant',
  finish: 'Voir mon niveau',
  saved: 'Chaque réponse est enregistrée : vous pouvez vous arrêter et reprendre plus tard.',
  result: {
    heading: 'Votre niveau {{language, language, de}}',
    A0: 'Vous débutez : vous avez toute votre place ici, et vous pouvez aussi avoir un binôme.',
    score: 'Bonnes réponses : {{correct}} sur {{total}}',
    band: '{{correct}} sur {{asked}}',
    rule: 'Votre niveau est le plus élevé où vous avez obtenu au moins {{percent}} % de bonnes réponses.',
    estimate:
      'Cette estimation sert au jumelage et au conseil ; ce n’est pas une certification. Si elle vous semble fausse, modifiez-la dans l’onglet Moi.',
  },
}
