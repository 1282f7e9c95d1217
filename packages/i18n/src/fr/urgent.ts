import type { Translation } from '../catalogue'

export const urgent: Translation<'urgent'> = {
  learner: {
    action: 'C’est urgent',
    message: 'C’est urgent.',
    title: 'Aide urgente',
    told: 'La coordination a été alertée',
    toldHint:
      'Elle ne le verra peut-être pas tout de suite, surtout en dehors des heures de bureau. Si vous le pouvez, écrivez-lui ce qui s’est passé.',
    notTold: 'La coordination n’a pas encore été alertée',
    queuedHint: 'Gardez l’application ouverte. L’alerte partira dès qu’une connexion sera disponible.',
    helpNow: 'Si cela ne peut pas attendre',
    contact: 'Contact d’urgence de votre université',
    call: 'Appeler le {{phone}}',
  },
  mark: 'Urgent',
  by: {
    learner: 'Marqué urgent par le membre',
    wording: 'Marqué urgent d’après le texte',
  },
  clear: 'Retirer la marque',
  cleared: 'La marque d’urgence est retirée',
  threads: 'Fils urgents',
  othersToo: 'Un message sans cette marque peut aussi être urgent.',
  notice: 'Un fil de conseil a été marqué urgent',
}
