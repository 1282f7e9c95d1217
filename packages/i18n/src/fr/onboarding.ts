import type { Translation } from '../catalogue'

export const onboarding: Translation<'onboarding'> = {
  step: 'Étape {{number}} sur {{total}}',
  steps: {
    account: { title: 'Créons votre compte', hint: 'Seule la coordination voit votre adresse e-mail.' },
    languages: {
      title: 'Quelles langues ?',
      hint: 'Vous aidez dans votre langue, votre binôme vous aide dans la sienne.',
    },
    goals: { title: 'Qu’aimez-vous ?', hint: 'Des intérêts communs facilitent la première conversation.' },
    availability: {
      title: 'Quand êtes-vous libre ?',
      hint: 'Touchez un jour ou un en-tête pour tout cocher. Les horaires sont ceux de votre université.',
    },
    meeting: { title: 'Comment vous retrouver ?', hint: 'Vous pourrez tout modifier plus tard.' },
  },
  fields: {
    displayName: 'Votre nom',
    displayNameHint: 'Tel que votre binôme le verra.',
    preferredName: 'Comment vous appeler ? (facultatif)',
    preferredNameHint: 'Ce nom remplace votre nom complet quand nous vous saluons.',
    emailHint: 'Se termine par {{domains}}',
    nativeLanguages: 'Mes langues maternelles',
    targetLanguages: 'Je veux apprendre',
    targetHint: 'Aucune notion n’est requise.',
    goals: 'Compétences à travailler',
    interests: 'Centres d’intérêt',
    mode: 'Rencontres',
    modeHint: {
      both: 'Le plus de chances de trouver un binôme.',
      in_person: 'Avec quelqu’un de votre université.',
      online: 'Avec quelqu’un d’ici ou d’une université partenaire.',
    },
    bio: 'Votre présentation (facultatif)',
    bioPlaceholder: 'Vos études, et les sujets dont vous aimeriez parler',
  },
  level: {
    title: 'Votre niveau {{language, language, de}}',
    question: 'Où en êtes-vous en {{language, language}} ?',
    why: 'Cela nous aide à trouver le binôme qui vous convient. Il n’y a pas de mauvaise réponse.',
    beginner: 'Je pars de zéro',
    pick: 'Ou choisissez ce qui vous correspond',
    save: 'Enregistrer',
    saved: 'Niveau {{language, language, de}} enregistré : {{level}}',
    canDo: {
      A1: 'Je peux me présenter et poser des questions très simples.',
      A2: 'Je me débrouille dans de courts échanges du quotidien, comme faire des achats ou demander mon chemin.',
      B1: 'Je peux parler de ma vie et de mes projets, et donner des explications simples.',
      B2: 'Je peux suivre une personne dont c’est la langue maternelle et défendre mon point de vue.',
      C1: 'Je peux discuter de sujets complexes sans presque chercher mes mots.',
      C2: 'Je comprends presque tout et je peux dire exactement ce que je pense.',
    },
  },
  preferences: {
    title: 'Profil et préférences',
    about: 'À propos de vous',
    languages: 'Langues',
    goals: 'Objectifs et intérêts',
    availability: 'Disponibilités',
  },
}
