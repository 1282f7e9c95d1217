import type { Translation } from '../../catalogue'

export const exercises: Translation<'exercises'> = {
  speaking: {
    A: {
      point: 'À votre niveau ({{level}}), le plus efficace est de prendre la parole brièvement, sur un sujet préparé.',
      first: 'Préparez cinq phrases simples et deux questions sur {{subject}}.',
      together:
        'Parlez ensuite avec {{partner}} cinq minutes dans chaque langue, et ne demandez les corrections qu’à la fin.',
      alone: 'Dites-les ensuite à voix haute chaque jour, jusqu’à pouvoir vous passer de vos notes.',
    },
    B: {
      point: 'À votre niveau ({{level}}), l’étape suivante est de continuer à parler même quand un mot vous manque.',
      first:
        'Racontez pendant trois minutes une anecdote sur {{subject}}, en décrivant les mots que vous ne connaissez pas.',
      together: 'Demandez à {{partner}} de vous écouter sans vous interrompre, puis de vous proposer deux corrections.',
      alone: 'Enregistrez-vous, cherchez les mots qui vous ont manqué, puis recommencez.',
    },
    C: {
      point: 'À votre niveau ({{level}}), il s’agit surtout de gagner en naturel.',
      first: 'Choisissez une question qui fait débat sur {{subject}}, et défendez l’avis qui n’est pas le vôtre.',
      together: 'Demandez ensuite à {{partner}} de relever trois tournures que l’on dirait autrement dans sa langue.',
      alone: 'Enregistrez deux versions, l’une familière et l’autre soutenue, puis comparez vos mots.',
    },
  },
  writing: {
    A: {
      point: 'À votre niveau ({{level}}), écrire un peu chaque jour aide plus qu’un long texte.',
      first: 'Écrivez trois phrases courtes sur votre journée ou sur {{subject}}.',
      together: 'Envoyez-les à {{partner}}, en demandant une seule correction à chaque fois.',
      alone: 'Gardez-les dans votre journal, et ajoutez les mots nouveaux à une liste de vocabulaire.',
    },
    B: {
      point: 'À votre niveau ({{level}}), le plus utile est d’écrire un texte, puis de le retravailler.',
      first: 'Une fois par semaine, donnez votre avis sur {{subject}} en une centaine de mots.',
      together:
        'Demandez à {{partner}} de relever les deux erreurs principales, puis réécrivez le texte. Proposez-lui la même chose.',
      alone: 'Relisez le texte le lendemain en vérifiant un seul point, par exemple les verbes.',
    },
    C: {
      point: 'À votre niveau ({{level}}), l’étape suivante est le travail du style et du ton.',
      first: 'Écrivez deux versions d’un court texte sur {{subject}} : un e-mail formel et un message amical.',
      together:
        'Demandez à {{partner}} quelles tournures sont correctes mais inhabituelles. Proposez-lui la même chose.',
      alone: 'Comparez-les avec de vrais textes du même genre, et notez cinq tournures qui vous plaisent.',
    },
  },
  listening: {
    A: {
      point: 'À votre niveau ({{level}}), il suffit de saisir quelques mots clés.',
      first:
        'Écoutez trois fois une vidéo facile d’une minute sur {{subject}}, et notez les mots que vous reconnaissez.',
      together:
        'Demandez ensuite à {{partner}} de décrire lentement une photo pendant une minute, et dites ce que vous avez compris.',
      alone: 'Regardez-la ensuite avec les sous-titres pour vérifier.',
    },
    B: {
      point: 'À votre niveau ({{level}}), il est temps de vous habituer au débit normal.',
      first:
        'Écoutez cinq minutes d’un podcast sur {{subject}} : une fois pour l’idée générale, une fois pour les détails.',
      together: 'Racontez ensuite à {{partner}} ce que vous avez entendu, et demandez-lui ce qui vous a échappé.',
      alone: 'Résumez-le ensuite en trois phrases dans votre journal.',
    },
    C: {
      point:
        'À votre niveau ({{level}}), le vrai défi, ce sont les accents, l’humour et les discussions rapides à plusieurs.',
      first: 'Regardez une comédie ou un débat sur {{subject}}, sans sous-titres.',
      together:
        'Soumettez à {{partner}} deux passages que vous n’avez pas compris, et demandez-lui ce qu’ils sous-entendent.',
      alone: 'Transcrivez mot à mot une minute difficile, puis vérifiez avec les sous-titres.',
    },
  },
  reading: {
    A: {
      point: 'À votre niveau ({{level}}), le mieux est de commencer par des textes très courts et illustrés.',
      first: 'Trouvez une courte publication sur {{subject}}, et ne cherchez pas plus de cinq mots.',
      together: 'Lisez-la ensuite avec {{partner}}, et ajoutez ces mots à votre vocabulaire.',
      alone: 'Ajoutez ces mots à votre vocabulaire, et relisez le texte deux jours plus tard.',
    },
    B: {
      point: 'À votre niveau ({{level}}), vous pouvez lire de vrais textes sans connaître tous les mots.',
      first: 'Lisez chaque semaine un article sur {{subject}}, d’abord sans dictionnaire.',
      together: 'Résumez-le ensuite à {{partner}}, et faites-vous expliquer trois expressions nouvelles.',
      alone: 'Notez ensuite l’idée principale dans votre journal, et retenez trois expressions nouvelles.',
    },
    C: {
      point: 'À votre niveau ({{level}}), le plus intéressant est ce qu’un texte ne dit pas directement.',
      first: 'Lisez deux tribunes qui s’opposent sur {{subject}}.',
      together: 'Discutez ensuite de leur ton avec {{partner}}, et faites-vous expliquer les références culturelles.',
      alone: 'Notez dans votre journal les passages ironiques et ceux qui supposent des références culturelles.',
    },
  },
  anyLevel: {
    vocabulary: {
      first:
        'Choisissez dix mots par semaine, par exemple sur {{subject}}, et notez chacun avec une phrase de votre invention.',
      together:
        'Utilisez-les ensuite en parlant avec {{partner}}. Dans le chat, un appui long sur un mot permet de l’enregistrer.',
      alone: 'Testez-vous le lendemain, puis une semaine plus tard.',
    },
    grammar: {
      first: 'Choisissez un point pour la semaine, lisez la règle et appliquez-la dans cinq phrases sur {{subject}}.',
      together:
        'Demandez à {{partner}} de ne corriger que ce point, et de vous donner des exemples plutôt que des règles.',
      alone: 'Cherchez ensuite la même forme dans un vrai texte, et comparez.',
    },
    pronunciation: {
      first:
        'Trouvez un court enregistrement sur {{subject}}, et répétez-le phrase par phrase en imitant l’intonation.',
      together: 'Dites-le ensuite à {{partner}}, et demandez-lui quel son travailler en premier.',
      alone: 'Enregistrez-vous ensuite, comparez, et choisissez un son pour la semaine.',
    },
  },
}
