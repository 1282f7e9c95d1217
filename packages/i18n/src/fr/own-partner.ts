import type { Translation } from '../catalogue'

export const ownPartner: Translation<'ownPartner'> = {
  title: 'Mon propre binôme',
  hint: 'Former un tandem avec une connaissance',
  how: 'Une personne crée un code, l’autre le saisit, puis la première accepte. La coordination confirme ensuite le tandem.',
  give: {
    title: 'Donner un code',
    make: 'Créer un code',
    renew: 'Nouveau code',
    copy: 'Copier',
    until: 'Valable jusqu’au {{date}}',
  },
  enter: {
    label: 'Le code que vous avez reçu',
    send: 'Valider le code',
  },
  request: {
    title: '{{name}} a saisi votre code',
    message:
      '{{university}}. Vous apprendriez {{language, language, le}} et feriez pratiquer {{teaching, language, le}}.',
    agree: 'Accepter',
    decline: 'Refuser',
  },
  carryOn: 'Continuer avec {{name}}',
  wish: {
    code_entered: 'Vous avez saisi un code. La personne qui vous l’a donné doit encore accepter.',
    carry_on:
      'Vous souhaitez continuer avec {{name}}. La demande doit venir des deux côtés, et d’ici là personne n’en est informé.',
    agreed: '{{name}} et vous avez demandé à former un tandem. La coordination doit encore confirmer.',
    closed: 'Le tandem que vous avez demandé ne se fera pas.',
  },
  withdraw: 'Retirer la demande',
  withdrawTitle: 'Retirer votre demande ?',
  withdrawMessage: 'Pour former ce tandem plus tard, il faudra refaire la demande des deux côtés.',
  notification: 'Quelqu’un a saisi votre code de tandem',
  askedFor: 'Tandem demandé',
  askedForHint:
    'Ces deux personnes se sont choisies. Le score ne compte pas, et aucun jumelage ne remplace cette proposition.',
}
