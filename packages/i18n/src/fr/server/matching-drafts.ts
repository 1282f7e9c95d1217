import type { Translation } from '../../catalogue'

export const matchingDrafts: Translation<'matchingDrafts'> = {
  approval: {
    thanks: 'Merci de votre inscription pour apprendre {{languages, language, le, list}} !',
    received: 'Nous avons bien reçu votre candidature, et il nous reste à l’examiner.',
    comesFirst:
      'Vous n’avez pas encore de binôme, car la recherche ne commence qu’une fois votre candidature examinée.',
    promise: 'Je m’en occupe maintenant, et l’application vous préviendra dès que la décision sera prise.',
    takeTest:
      'En attendant, passez le test de niveau en {{languages, language, list}} et cochez tous les créneaux où vous êtes disponible.',
    setLevel:
      'En attendant, indiquez votre niveau en {{languages, language, list}} et cochez tous les créneaux où vous êtes disponible.',
    checkTimes: 'En attendant, vérifiez que votre profil indique tous les créneaux où vous êtes disponible.',
    moreTimes: 'Plus il y en a, plus il est facile de vous trouver un binôme.',
    question: 'Avez-vous des souhaits particuliers pour votre binôme ?',
    approved: 'Votre candidature est acceptée. Bienvenue dans le programme !',
    approvedQuestion: 'Le voyez-vous dans « $t(navigation.home) », ou l’application affiche-t-elle autre chose ?',
  },
  matched: {
    already:
      'Vous avez déjà un binôme en {{language, language}} : {{partner}}. Votre tandem a commencé {{when}}, et vous pouvez vous écrire dans « $t(navigation.chat) ».',
    onePerLanguage:
      'Vous pouvez avoir un binôme par langue apprise. Pour ajouter une langue, ouvrez « $t(navigation.me) », puis « $t(onboarding.preferences.title) ».',
    question: 'Cherchez-vous quelqu’un pour une autre langue, ou ce tandem ne vous convient-il pas ?',
  },
  wait: {
    looking: 'Nous cherchons votre binôme en {{language, language}}.',
    long_one: 'Vous attendez un binôme en {{language, language}} depuis {{count}} jour, et je le regrette.',
    long_other:
      'Vous attendez un binôme en {{language, language}} depuis {{count}} jours, et je regrette que ce soit si long.',
    noDate: 'Je ne peux pas vous promettre de date.',
    fluent:
      'Cela dit, une personne qui parle couramment {{language, language}} pourrait vous convenir, et je vais étudier cette possibilité.',
    nothingToChange: 'Vous n’avez rien à modifier. L’application vous préviendra dès que vous aurez un binôme.',
    timesQuestion: 'Les disponibilités de votre profil sont-elles toujours à jour ?',
    invite:
      'Si vous connaissez quelqu’un à l’université qui parle {{language, language}}, proposez-lui de s’inscrire. En attendant, vous pouvez vous entraîner avec les fiches d’activité, dans « $t(navigation.learn) ».',
    keepWaitingQuestion: 'Souhaitez-vous continuer à attendre, ou ajouter une autre langue à apprendre ?',
    changes_one: 'Vous auriez {{count}} binôme possible en ajoutant ceci à votre profil : {{changes, list}}.',
    changes_other: 'Vous auriez {{count}} binômes possibles en ajoutant ceci à votre profil : {{changes, list}}.',
    nativeQuestion: 'Parlez-vous {{added, language, le}} comme une langue maternelle, ou préférez-vous attendre ?',
    changesQuestion: 'Est-ce envisageable pour vous, ou préférez-vous attendre ?',
  },
  cause: {
    no_speakers:
      'Pour le moment, nous n’avons personne à vous proposer dont {{language, language, le}} soit la langue maternelle.',
    otherLanguages:
      'Pour le moment, les personnes parlant {{language, language}} que nous pourrions vous proposer n’apprennent pas {{spoken, language, le, or}}.',
    ownMode:
      'Vous avez choisi les rencontres sur place, et nous n’avons pour le moment aucun binôme en {{language, language}} qui puisse venir sur votre campus.',
    mode: 'Pour le moment, les binômes en {{language, language}} que nous pourrions vous proposer ne souhaitent se retrouver que sur leur propre campus.',
    low_score:
      'Pour le moment, les binômes en {{language, language}} que nous pourrions vous proposer ont trop peu de disponibilités en commun avec vous.',
    paired_elsewhere:
      'Pour le moment, les personnes parlant {{language, language}} qui vous conviendraient ne sont pas libres pour un nouveau tandem.',
    proposed: 'Bonne nouvelle : nous avons trouvé un binôme possible. Il reste à confirmer ce tandem.',
    awaiting_run_one:
      'Bonne nouvelle : votre profil correspond à {{count}} personne parlant {{language, language}}. J’étudierai cela lors du prochain jumelage.',
    awaiting_run_other:
      'Bonne nouvelle : votre profil correspond à {{count}} personnes parlant {{language, language}}. J’étudierai cela lors du prochain jumelage.',
  },
  change: {
    morning: 'le {{day, weekday}} matin',
    afternoon: 'le {{day, weekday}} après-midi',
    evening: 'le {{day, weekday}} soir',
    add_fluent_language: '{{language, language, le}} comme langue parlée couramment',
    accept_fluent: 'qu’un binôme qui parle couramment vous convient',
    native: '{{language, language, le}} comme langue maternelle',
    online: 'les rencontres en ligne',
    in_person: 'les rencontres sur place',
  },
  paused: {
    state:
      'Votre recherche de binôme en {{language, language}} est en pause : nous ne cherchons donc personne pour le moment.',
    how: 'Quand vous le souhaiterez, vérifiez que vos disponibilités sont à jour. Relancez ensuite la recherche dans « $t(navigation.home) », ou demandez-moi de le faire.',
    question: 'Voulez-vous reprendre la recherche, ou rester en pause pour l’instant ?',
  },
  ownPartner: {
    welcome: 'Vous pouvez tout à fait former un tandem avec une personne que vous connaissez déjà.',
    conditions:
      'Il faut que vos deux candidatures soient acceptées, et que chaque personne parle la langue que l’autre apprend.',
    how: 'Ouvrez alors « $t(ownPartner.title) » dans « $t(navigation.home) », touchez « $t(ownPartner.give.make) » et donnez ce code à l’autre personne. Elle le saisit au même endroit, vous acceptez, puis nous confirmons le tandem.',
    question: 'Pouvez-vous me prévenir si quelque chose ne fonctionne pas ?',
    taken:
      'Vous ne pouvez avoir qu’un seul tandem en {{language, language}} : il faudrait donc d’abord mettre fin à celui avec {{partner}}.',
    takenQuestion: 'Est-ce ce que vous souhaitez, ou s’agit-il d’une autre langue ?',
  },
  level: {
    unset: 'Vous n’avez pas encore indiqué votre niveau en {{language, language}}. Cela ne prend que quelques minutes.',
    tested:
      'Le test de niveau vous situe au niveau {{level}} en {{language, language}}. Ce n’est qu’une estimation, que vous pouvez modifier à tout moment.',
    chosen: 'Vous avez choisi le niveau {{level}} en {{language, language}}, et vous pouvez le modifier à tout moment.',
    withTest:
      'Ouvrez « $t(navigation.me) » et touchez la langue. Vous pourrez y passer le test de niveau autant de fois que vous le voulez, ou choisir la description qui vous correspond.',
    withoutTest:
      'Ouvrez « $t(navigation.me) », touchez la langue et choisissez la description qui vous correspond. L’application ne propose pas de test en {{language, language}}.',
    purpose:
      'Votre niveau n’est pas une note : il nous aide seulement à trouver le bon binôme et à bien vous conseiller.',
    keepsTandem: 'Le modifier ne change rien à votre tandem avec {{partner}}.',
    question: 'Souhaitez-vous que je vous aide à choisir ?',
    unsetQuestion:
      'Avez-vous déjà étudié {{language, language, le}}, ou partez-vous de zéro ? Les deux sont possibles.',
  },
  beginner: {
    praise: 'Bravo de vous lancer en {{language, language}} ! On peut tout à fait commencer ici en partant de zéro.',
    welcome:
      'Vous avez toute votre place ici, même en partant de zéro : aucun niveau en {{language, language}} n’est exigé pour commencer un tandem.',
    say: 'Vous n’avez pas encore indiqué de niveau. Si vous partez de zéro, ouvrez « $t(navigation.me) », touchez la langue et choisissez « $t(onboarding.level.beginner) ».',
    together:
      'Avant de retrouver {{partner}}, préparez dix mots sur un petit sujet, par exemple {{subject}}. Alternez ensuite souvent : cinq minutes dans chaque langue.',
    alone:
      'Pour vous préparer, apprenez à vous présenter et à demander « Comment dit-on… ? » en {{language, language}}.',
    course: 'Un tandem ne remplace pas un cours : une initiation ou un manuel vous aidera pour la grammaire.',
    subjectQuestion: 'Par quel sujet aimeriez-vous commencer ?',
    courseQuestion: 'Avez-vous déjà un cours ou un manuel, ou souhaitez-vous une suggestion ?',
    higherLevel:
      'Votre profil indique toutefois le niveau {{level}} en {{language, language}}. Vous pouvez le modifier dans « $t(navigation.me) ».',
    higherLevelQuestion: 'Ce niveau est-il trop élevé, ou parlez-vous d’une autre langue ?',
  },
}
