import type { Translation } from '../../catalogue'

export const pairDrafts: Translation<'pairDrafts'> = {
  meetingInPerson:
    'Voyez-vous {{partner}} en personne ? Si oui, c’est parfait : dites-le-moi simplement, et ne tenez pas compte de la suite.',
  howIsItGoing: 'Comment se passe votre tandem avec {{partner}} ?',
  notStarted: {
    opening: 'Votre tandem avec {{partner}} a été créé {{when}}. Le premier message est souvent le plus difficile !',
    hello: 'Pour commencer, dites bonjour dans « $t(navigation.chat) » et proposez un horaire.',
    meeting:
      'À la première rencontre, parlez la moitié du temps en {{language, language}} et l’autre moitié en {{teaching, language}}, et convenez de vos objectifs et de la façon de vous corriger.',
    interest: 'Votre intérêt commun pour {{subject}} fera un bon premier sujet.',
    question: 'Voulez-vous faire le premier pas, ou souhaitez-vous que je vous aide à écrire ce message ?',
  },
  partnerSilent: {
    opening: 'J’espère que vous allez bien. Merci de faire vivre votre tandem.',
    sorry: 'Je regrette que vous n’ayez pas eu de réponse.',
    silence_one: 'Je vois {{partner, que}} n’a pas écrit depuis {{count}} jour.',
    silence_other: 'Je vois {{partner, que}} n’a pas écrit depuis {{count}} jours.',
    notAboutYou: 'Cela tient souvent aux examens ou à une semaine chargée, et non à vous.',
    nudge: 'Vous pourriez lui envoyer un court message en proposant un horaire.',
    question: 'Voulez-vous essayer encore une semaine, ou préférez-vous chercher un autre binôme ?',
    recent:
      'Je sais que l’attente n’est pas agréable. {{partner}} a donné des nouvelles pour la dernière fois {{when}}, et quelques jours sans réponse sont courants pendant le semestre.',
    justMatched:
      'Je sais que l’attente n’est pas agréable. Votre tandem avec {{partner}} a été créé {{when}}, et la première réponse prend souvent quelques jours.',
    recentQuestion:
      'Pouvez-vous me prévenir si vous restez une semaine sans nouvelles ? Nous pourrons alors chercher un autre binôme.',
    nobodyWrote:
      'L’application ne montre encore aucun message, ni d’un côté ni de l’autre : {{partner}} attend peut-être aussi de vos nouvelles.',
    elsewhereQuestion: 'Ou bien avez-vous déjà écrit en dehors de l’application ?',
    wroteLast:
      'D’après l’application, {{partner}} vous a écrit {{when}}, et il n’y a pas eu de message de votre part depuis. Je ne vois que les dates, jamais le texte.',
    look: 'Jetez un œil dans « $t(navigation.chat) ». Répondre en proposant un horaire suffit souvent à relancer l’échange.',
    lookQuestion: 'Voyez-vous ce message, ou attendez-vous une réponse ailleurs ?',
    general: 'Quand un binôme ne répond pas, un court message qui propose un horaire aide souvent.',
  },
  learnerSilent: {
    opening: 'Où en êtes-vous en {{language, language}} ? Je sais que le semestre peut être chargé.',
    partnerWrote: '{{partner}} vous a écrit {{when}}.',
    shortAnswer:
      'Un petit mot suffit, même « Semaine chargée, on se parle bientôt ? » en {{teaching, language}}. Si vous manquez de temps, 15 minutes par semaine dans chaque langue sont déjà utiles.',
    question: 'Souhaitez-vous continuer, ou vaut-il mieux arrêter pour l’instant ? Les deux sont possibles.',
    notTooLate:
      'Il n’est pas trop tard pour écrire à {{partner}}. La plupart des tandems connaissent un creux, et de longues excuses ne sont pas nécessaires.',
    wroteLately:
      'Je vois que vous avez donné des nouvelles {{when}} : cela fait peut-être moins longtemps que vous ne le pensez.',
    general: 'La plupart des tandems connaissent un creux à un moment ou à un autre : ne vous en voulez pas.',
  },
  goneQuiet: {
    quiet_one: 'Vous n’avez pas échangé de message depuis {{count}} jour.',
    quiet_other: 'Vous n’avez pas échangé de message depuis {{count}} jours.',
    fixedTime: 'Cela arrive dans beaucoup de tandems, et un rendez-vous fixe chaque semaine aide en général.',
    restart: 'Pour relancer l’échange, vous pourriez poser une question sur {{subject}}.',
    question: 'Voulez-vous essayer, ou quelque chose a-t-il changé pour vous ?',
  },
  oneSided: {
    maybeInPerson: 'Vous voyez-vous aussi en personne ? Je ne connais que le nombre de messages.',
    maybeWrong: 'Je ne vois que le nombre de messages, je peux donc me tromper.',
    learner_writes:
      'Ces derniers temps, c’est surtout vous qui écrivez. Certaines personnes sont plus à l’aise à l’oral : vous pourriez lui demander ce qui lui convient le mieux.',
    partner_writes:
      'Ces derniers temps, vous recevez plus de messages que vous n’en envoyez. Les vôtres n’ont pas besoin d’être longs ni parfaits : une réponse et une question suffisent.',
    equalTime:
      'À l’oral, convenez d’un temps égal : 20 minutes uniquement en {{language, language}}, puis 20 minutes uniquement en {{teaching, language}}.',
    question: 'L’échange vous paraît-il équilibré, ou aimeriez-vous changer quelque chose ?',
  },
  sharedTime: {
    none: 'D’après vos profils, vous n’avez aucun créneau en commun avec {{partner}}. Un tandem peut tout de même bien fonctionner par messages.',
    byMessage:
      'Vous pourriez écrire un jour en {{language, language}}, le lendemain en {{teaching, language}}, et répondre quand vous avez le temps.',
    voiceNotes: 'Pour pratiquer aussi l’oral, touchez + dans le chat et choisissez « $t(media.kind.voice) ».',
    question: 'Cela vous conviendrait-il, ou préférez-vous un binôme qui a les mêmes disponibilités ?',
    some: 'Une demi-heure par semaine suffit pour un tandem, et vos profils indiquent bien un créneau en commun avec {{partner}}.',
    busyWeeks: 'Les semaines où vous ne pouvez pas vous voir, continuez par messages.',
    someQuestion:
      'Ce créneau vous convient-il toujours ? Sinon, mettez vos disponibilités à jour dans « $t(navigation.me) », et dites-moi si vous préférez un autre binôme.',
    general:
      'Une demi-heure par semaine suffit pour un tandem, et les disponibilités communes sont notre premier critère. Vous pouvez mettre les vôtres à jour dans « $t(navigation.me) ».',
  },
  levelGap: {
    normal:
      'Un écart de niveau est normal dans un tandem, et tout le monde y gagne : chaque personne apporte sa propre langue.',
    learner_ahead:
      'Vous avez plus d’aisance en {{language, language}} {{partner, que}} en {{teaching, language}} : il est donc tentant de toujours parler {{language, language}}.',
    partner_ahead:
      '{{partner}} a plus d’aisance en {{teaching, language}} que vous en {{language, language}} : il est donc tentant de toujours parler {{teaching, language}}. Mais la moitié du temps vous revient !',
    tip: {
      learner_ahead:
        'Utilisez un minuteur pour donner le même temps à chaque langue. En {{teaching, language}}, parlez lentement et attendez la fin de chaque phrase avant d’aider. Inutile d’expliquer la grammaire : vous n’êtes pas là pour faire cours.',
      partner_ahead:
        'Utilisez un minuteur, et commencez en {{language, language}}, tant que vous avez de l’énergie. Préparez un petit sujet avant la rencontre, et changez de langue toutes les cinq minutes.',
      unclear:
        'Avec {{partner}}, utilisez un minuteur pour donner le même temps à chaque langue. Les deux moitiés n’ont pas à être de même difficulté : la personne la moins à l’aise prépare un petit sujet, et l’autre parle lentement.',
    },
    testQuestion:
      'Si vous doutez de votre niveau, le test de niveau se trouve dans « $t(navigation.me) ». Voulez-vous essayer le minuteur la prochaine fois ?',
    similarQuestion:
      'Vos profils indiquent des niveaux proches, mais ce ne sont que des estimations. Où sentez-vous le plus la différence ?',
    unknownQuestion:
      'Je ne peux pas comparer vos niveaux, car ils ne sont pas tous les deux indiqués dans l’application. Pour qui est-ce le plus difficile ?',
  },
  cancellations: {
    opening:
      'C’est décourageant quand les rendez-vous tombent à l’eau, et vous pouvez tout à fait en parler ouvertement.',
    agree:
      'Convenez avec {{partner}} d’un horaire fixe chaque semaine, et de vous prévenir la veille en cas d’empêchement. Une demi-heure est plus facile à tenir qu’une longue rencontre.',
    question:
      'Voulez-vous d’abord essayer ainsi ? Si cela se reproduit, je peux mettre fin au tandem et chercher un autre binôme.',
    general: 'Une courte rencontre à heure fixe chaque semaine est la plus facile à tenir.',
  },
  change: {
    possible: 'Vous pouvez changer de binôme, sans avoir à vous justifier. Le courant ne passe pas toujours.',
    how: 'Je peux mettre fin à votre tandem avec {{partner}}, ou vous pouvez le faire vous-même dans « $t(navigation.me) », puis « $t(settings.title) ». Votre binôme apprend seulement que le tandem est terminé, jamais pourquoi.',
    next: 'Touchez ensuite « $t(home.seat.lookAgain) » dans « $t(navigation.home) », et nous chercherons quelqu’un d’autre. Je ne peux pas vous promettre de date.',
    question:
      'Souhaitez-vous que je m’en charge ? Et si quelque chose vous a posé problème ou causé un malaise, n’hésitez pas à me le dire.',
  },
  ended: {
    when: 'Votre tandem en {{language, language}} a pris fin {{when}}.',
    comfort: 'J’espère que vous allez bien. Ce que vous avez appris vous reste acquis.',
    noReason:
      'L’application n’en donne jamais la raison, ni d’un côté ni de l’autre. Vous pouvez toujours lire le chat, et vous gardez votre vocabulaire et votre journal.',
    journal:
      'Il peut être utile de noter dans votre journal une chose à garder et une chose à changer la prochaine fois.',
    looking: 'Nous vous cherchons un autre binôme, mais je ne peux pas vous promettre de date.',
    notLooking: 'Nous ne chercherons un autre binôme que si vous le souhaitez.',
    nextQuestion: 'Qu’aimeriez-vous changer dans votre prochain tandem ?',
    lookQuestion: 'Voulez-vous relancer la recherche maintenant, ou faire d’abord une pause ?',
    stillActive: 'Dans l’application, votre tandem en {{language, language}} avec {{partner}} est toujours actif.',
    offer:
      'S’il est terminé pour vous, je peux y mettre fin. Vous pourrez toujours lire le chat, et chercher un autre binôme quand vous le voudrez.',
    offerQuestion: 'Souhaitez-vous que je le fasse, ou parlez-vous d’un autre tandem ?',
    general:
      'À la fin d’un tandem, vous gardez votre vocabulaire et votre journal, et vous pouvez chercher un autre binôme.',
  },
}
