import type { Translation } from '../catalogue'

export const ownPartner: Translation<'ownPartner'> = {
  title: 'Eigene Tandemperson',
  hint: 'Ein Tandem mit einer Person, die du kennst',
  how: 'Eine Person erstellt einen Code, die andere gibt ihn ein, und die erste stimmt zu. Danach bestätigt die Koordination das Tandem.',
  give: {
    title: 'Code weitergeben',
    make: 'Code erstellen',
    renew: 'Neuer Code',
    copy: 'Kopieren',
    until: 'Gültig bis {{date}}',
  },
  enter: {
    label: 'Code, den du bekommen hast',
    send: 'Code einlösen',
  },
  request: {
    title: '{{name}} hat deinen Code eingegeben',
    message: '{{university}}. Du würdest {{language, language}} lernen und bei {{teaching, language}} helfen.',
    agree: 'Zustimmen',
    decline: 'Ablehnen',
  },
  carryOn: 'Mit {{name}} weitermachen',
  wish: {
    code_entered: 'Du hast einen Code eingegeben. Die Person, von der du ihn hast, muss noch zustimmen.',
    carry_on: 'Du möchtest mit {{name}} weitermachen. Das müsst ihr beide angeben, und bis dahin erfährt es niemand.',
    agreed: '{{name}} und du möchtet ein Tandem bilden. Die Koordination muss es noch bestätigen.',
    closed: 'Das Tandem, das du dir gewünscht hast, kommt nicht zustande.',
  },
  withdraw: 'Zurückziehen',
  withdrawTitle: 'Deinen Wunsch zurückziehen?',
  withdrawMessage: 'Für ein späteres Tandem müsstet ihr beide neu anfragen.',
  notification: 'Jemand hat deinen Tandemcode eingegeben',
  askedFor: 'Wunschtandem',
  askedForHint:
    'Die beiden haben einander gewählt. Die Punktzahl spielt keine Rolle, und kein Durchlauf ersetzt diesen Vorschlag.',
}
