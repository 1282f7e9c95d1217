import type { Translation } from '../../catalogue'

export const learningDrafts: Translation<'learningDrafts'> = {
  firstMeeting: {
    in_person:
      'Pour votre première rencontre avec {{partner}}, faites simple : une heure environ, dans un lieu public comme un café.',
    online:
      'Pour votre première rencontre avec {{partner}}, faites simple : un appel vidéo de 30 à 45 minutes, lancé depuis votre chat.',
    both: 'Pour votre première rencontre avec {{partner}}, faites simple : une heure au plus, dans un lieu public ou en appel vidéo.',
    general: 'Pour la première rencontre, faites simple : une heure au plus, dont la moitié dans chaque langue.',
    halves: 'Parlez la moitié du temps en {{language, language}} et l’autre moitié en {{teaching, language}}.',
    agree:
      'Présentez-vous, puis convenez de trois choses : vos objectifs, la façon de vous corriger et la date de la prochaine rencontre.',
    goals: 'Parlez-lui de ce que vous voulez travailler, d’après votre profil : {{skills, noun, list}}.',
    prepare: {
      A: 'À votre niveau, il est utile de préparer cinq phrases sur vous et trois questions simples.',
      B: 'À votre niveau, quelques questions et une photo à commenter suffisent.',
      C: 'À votre niveau, précisez les nuances que vous voulez travailler, pour obtenir des retours utiles.',
    },
    question: 'Y a-t-il un point qui vous fait encore hésiter ?',
  },
  place: {
    campus: 'Voici où les tandems peuvent se retrouver chez nous : {{places}}',
    choose:
      'Choisissez le lieu avec {{partner}}. Pour les premières rencontres, mieux vaut un endroit public et pas trop bruyant.',
    general: 'Pour les premières rencontres, mieux vaut un endroit public et pas trop bruyant.',
    orCall: 'Vous pouvez aussi vous voir en vidéo : ouvrez votre chat et touchez « $t(calls.call) ».',
    question: 'Cela vous conviendrait-il ?',
    online:
      'Votre tandem avec {{partner}} se fait en ligne, donc en vidéo : ouvrez votre chat et touchez « $t(calls.call) ». Il vous faut seulement un endroit calme, et si possible des écouteurs.',
    onlineOnly:
      'Vous avez choisi les rencontres en ligne : vous parlerez donc avec votre binôme en appel vidéo, dans l’application. Vous pouvez changer cela dans « $t(navigation.me) », puis « $t(onboarding.preferences.title) ».',
    onlineQuestion: 'Cela vous convient-il, ou espériez-vous des rencontres sur place ?',
  },
  balance: {
    rule: 'Dans un tandem, chaque langue a droit à la moitié du temps, et vous pouvez tout à fait le demander. On glisse souvent vers la langue la plus facile sans s’en rendre compte.',
    timer:
      'Proposez un minuteur à {{partner}} : {{minutes}} minutes uniquement en {{language, language}}, puis autant en {{teaching, language}}. Commencez par la langue qui a eu le moins de place. Par écrit, vous pouvez changer de langue chaque jour.',
  },
  corrections: {
    agree:
      'Les corrections sont plus utiles quand on en convient ensemble. Dites à {{partner}} combien vous en souhaitez, et posez-lui la même question. Cela n’a rien d’impoli.',
    general:
      'Les corrections sont plus utiles quand on en convient dès le début : dites-vous combien vous en souhaitez.',
    how: 'À l’oral, laissez l’autre finir, et revenez sur deux ou trois erreurs à la fin. Par écrit, ouvrez ⋮ à côté d’un message et choisissez « $t(corrections.action) ». Inutile d’expliquer la grammaire : il suffit de montrer comment on le dirait.',
    focus: {
      A: 'À votre niveau en {{language, language}}, limitez-vous aux erreurs qui empêchent de vous comprendre.',
      B: 'À votre niveau en {{language, language}}, choisissez un point à surveiller chaque semaine, par exemple les temps du passé.',
      C: 'À votre niveau en {{language, language}}, demandez aussi ce qui est correct mais peu naturel.',
    },
    question: 'Cette façon de faire vous conviendrait-elle ?',
  },
  nerves: {
    normal:
      'Presque tout le monde a le trac au moment de parler une autre langue, et cela passe vraiment après les premières fois.',
    partnerToo: '{{partner}} apprend aussi, et se trouve dans la même situation en {{teaching, language}}.',
    anyPartner: 'Dans un tandem, l’autre apprend aussi, et personne ne vous note.',
    small:
      'Avancez par petites étapes : d’abord des messages, puis dix minutes à l’oral. Préparez trois phrases sur {{subject}} et gardez vos notes sous les yeux. Dire simplement que vous avez le trac aide aussi.',
    level: {
      A: 'À votre niveau, les mots isolés et les longs silences sont tout à fait normaux.',
      B: 'À votre niveau, vous pouvez décrire le mot qui vous manque et continuer.',
      C: 'À votre niveau, vous remarquez vos erreurs bien plus que les autres.',
    },
    question: 'Quel petit pas vous semble possible cette semaine ?',
  },
  ideas: {
    together: 'Voici trois idées pour votre prochaine conversation avec {{partner}} :',
    general: 'Voici trois idées de conversation en {{language, language}} :',
    list: {
      A: '• Montrez trois photos de votre téléphone et décrivez-les.\n• Comparez vos journées habituelles.\n• Préparez cinq questions simples sur {{subject}}.',
      B: '• Racontez l’histoire d’une photo de votre téléphone.\n• Comparez une fête ou une habitude de là où vous avez grandi.\n• Apportez une courte vidéo ou un article sur {{subject}}, et donnez votre avis.',
      C: '• Débattez d’un sujet d’actualité, puis inversez les rôles.\n• Expliquez une blague ou une expression difficile à traduire.\n• Interviewez-vous sur {{subject}}, comme pour un podcast.',
    },
    takeTurns: 'Il est utile de choisir le sujet à tour de rôle, la veille de la rencontre.',
    sheets: 'Vous pouvez aussi chercher une fiche d’activité dans « $t(navigation.learn) ».',
    question: 'Par quelle idée aimeriez-vous commencer ?',
  },
  exam: {
    useful: 'Un tandem est un bon entraînement pour un examen {{language, language, de}}, surtout pour l’oral.',
    together:
      'Apportez un sujet d’entraînement et demandez à {{partner}} de jouer le rôle du jury. Respectez la durée de l’épreuve, et demandez deux ou trois remarques à la fin. Proposez la même aide dans votre langue.',
    alone:
      'Inutile d’attendre un binôme pour commencer. Traitez chaque semaine un sujet d’entraînement en temps limité, et enregistrez-vous pour l’oral.',
    limits:
      'Un tandem ne remplace pas un cours : consultez aussi la grille d’évaluation officielle. Votre niveau dans l’application n’est qu’une estimation et ne prédit pas votre résultat.',
    question: 'Par quel type d’exercice aimeriez-vous commencer ?',
  },
  skill: {
    goal: {
      speaking: 'Vous souhaitez progresser à l’oral en {{language, language}}.',
      writing: 'Vous souhaitez progresser à l’écrit en {{language, language}}.',
      listening: 'Vous souhaitez améliorer votre compréhension orale en {{language, language}}.',
      reading: 'Vous souhaitez améliorer votre compréhension écrite en {{language, language}}.',
    },
    asked: {
      speaking: 'Voici une façon de travailler l’oral en {{language, language}}.',
      writing: 'Voici une façon de travailler l’écrit en {{language, language}}.',
      listening: 'Voici une façon de travailler la compréhension orale en {{language, language}}.',
      reading: 'Voici une façon de travailler la compréhension écrite en {{language, language}}.',
      vocabulary:
        'Pour retenir du vocabulaire en {{language, language}}, le mieux est d’apprendre peu de mots à la fois et de vite les réutiliser.',
      grammar:
        'En {{language, language}}, votre grammaire progressera plus vite si vous travaillez un seul point à la fois.',
      pronunciation:
        'En {{language, language}}, votre prononciation progressera plus vite si vous travaillez un seul son à la fois.',
    },
    question: 'Voulez-vous essayer pendant une semaine, ou préférez-vous une autre suggestion ?',
    levelQuestion:
      'Pourriez-vous indiquer votre niveau dans « $t(navigation.me) » ? Je pourrai alors vous proposer quelque chose de plus adapté.',
  },
}
