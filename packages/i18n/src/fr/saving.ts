import type { Translation } from '../catalogue'

export const saving: Translation<'saving'> = {
  lateFailure: 'Votre dernière modification n’a pas abouti. {{reason}}',
  conflict: {
    title: 'Quelle version garder ?',
    message: 'Le champ « {{label}} » a été modifié ailleurs pendant votre saisie.',
    theirs: { title: 'Enregistrée entre-temps', keep: 'Garder la version enregistrée' },
    mine: { title: 'La vôtre', keep: 'La remplacer par la mienne' },
    empty: '(vide)',
  },
  testedLevel: {
    message: 'Résultat de votre test : {{results}}. Pour le retrouver, il faudrait repasser le test.',
    replacing: { title: 'Remplacer le résultat de votre test ?', confirm: 'Remplacer' },
    removing: { title: 'Supprimer aussi le résultat de votre test ?', confirm: 'Supprimer' },
  },
}
