import type { Translation } from '../catalogue'

export const fluent: Translation<'fluent'> = {
  speaker: 'Parle couramment',
  speaks: 'Parle couramment : {{languages, language, list}}',
  languages: 'Je parle aussi couramment',
  languagesHint: 'Assez bien pour aider quelqu’un. Ce n’est jamais présenté comme une langue maternelle.',
  accept: 'Un binôme qui parle couramment me convient',
  acceptHint: 'Nous cherchons d’abord une personne de langue maternelle.',
  accepts: 'Accepte un binôme qui parle couramment',
  yes: 'Oui',
  no: 'Non',
  run: {
    start: 'Jumeler avec les langues parlées couramment',
    wouldAdd_one: 'Un second jumelage, avec les langues parlées couramment, ajouterait {{count}} proposition.',
    wouldAdd_other: 'Un second jumelage, avec les langues parlées couramment, ajouterait {{count}} propositions.',
  },
  candidates: {
    learner_one:
      'Avec les langues parlées couramment, une personne pourrait vous convenir. C’est la coordination qui forme les tandems.',
    learner_other:
      'Avec les langues parlées couramment, {{count}} personnes pourraient vous convenir. C’est la coordination qui forme les tandems.',
    coordinator_one: 'Le jumelage avec les langues parlées couramment trouve un profil compatible.',
    coordinator_other: 'Le jumelage avec les langues parlées couramment trouve {{count}} profils compatibles.',
  },
}
