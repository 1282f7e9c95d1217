import type { Translation } from '../catalogue'

export const diagnosis: Translation<'diagnosis'> = {
  cause: {
    no_speakers: 'Personne n’a cette langue maternelle',
    speakers_want_other: 'Les langues recherchées diffèrent',
    mode: 'Aucun mode de rencontre commun',
    low_score: 'Trop peu en commun',
    paired_elsewhere: 'Profils déjà pris',
    awaiting_run: 'Des profils conviennent',
    awaiting_approval: 'Un profil reste à valider',
    rejected: 'La proposition a été refusée',
    ended: 'Le plus proche est un ancien binôme',
    blocked: 'Un blocage les sépare',
  },
  learner: {
    no_speakers:
      'Pour le moment, nous n’avons personne à vous proposer dont {{language, language, le}} soit la langue maternelle. Vous restez sur la liste d’attente.',
    speakers_want_other_one:
      'Nous avons trouvé une personne qui parle {{language, language}}, mais elle apprend {{wanted, language, le, list}}.',
    speakers_want_other_other:
      'Nous avons trouvé {{count}} personnes qui parlent {{language, language}}, mais elles apprennent d’autres langues, comme {{wanted, language, le, list}}.',
    mode_one: 'Une personne correspond à vos langues, mais vous n’avez aucun mode de rencontre en commun.',
    mode_other: '{{count}} personnes correspondent à vos langues, mais vous n’avez aucun mode de rencontre en commun.',
    low_score_one: 'Vous pourriez rencontrer une personne, mais vous avez trop peu de disponibilités en commun.',
    low_score_other:
      'Vous pourriez rencontrer {{count}} personnes, mais vous avez trop peu de disponibilités en commun.',
    paired_elsewhere_one: 'Une personne vous conviendrait, mais elle n’est pas disponible pour le moment.',
    paired_elsewhere_other: '{{count}} personnes vous conviendraient, mais aucune n’est disponible pour le moment.',
    awaiting_run_one: 'Une personne pourrait vous convenir. C’est la coordination qui forme les tandems.',
    awaiting_run_other: '{{count}} personnes pourraient vous convenir. C’est la coordination qui forme les tandems.',
    proposed: 'Nous vous avons trouvé un binôme possible. La coordination doit encore confirmer ce tandem.',
  },
  coordinator: {
    no_speakers:
      'Aucun membre actif, ici ou dans une université partenaire, n’a {{language, language, le}} pour langue maternelle.',
    speakers_want_other_one:
      'Le jumelage trouve une personne qui parle {{language, language}}, mais elle apprend {{wanted, language, le, list}}.',
    speakers_want_other_other:
      'Le jumelage trouve {{count}} personnes qui parlent {{language, language}}, mais elles apprennent d’autres langues, comme {{wanted, language, le, list}}.',
    mode_one: 'Le jumelage trouve une personne dont les langues conviennent, mais sans mode de rencontre commun.',
    mode_other:
      'Le jumelage trouve {{count}} personnes dont les langues conviennent, mais sans mode de rencontre commun.',
    low_score_one: 'Le jumelage trouve une personne à rencontrer, mais son score est trop faible pour la proposer.',
    low_score_other:
      'Le jumelage trouve {{count}} personnes à rencontrer, mais leur score est trop faible pour les proposer.',
    paired_elsewhere_one:
      'La seule personne compatible a déjà un tandem ou une proposition, ou ne cherche pas de binôme.',
    paired_elsewhere_other:
      'Les {{count}} personnes compatibles ont déjà un tandem ou une proposition, ou ne cherchent pas de binôme.',
    awaiting_run_one: 'Une personne compatible est disponible. Lancez le jumelage, ou jumelez à la main.',
    awaiting_run_other: '{{count}} personnes compatibles sont disponibles. Lancez le jumelage, ou jumelez à la main.',
    proposed: 'Un binôme a été proposé. La proposition reste à confirmer dans Jumelage.',
    awaiting_approval: '{{name}} parle {{language, language}} et pourrait convenir une fois sa candidature acceptée.',
    awaiting_approval_only:
      '{{name}} parle {{language, language}} et attend votre validation, mais cela ne suffirait pas à rendre son profil compatible.',
    rejected:
      'Le profil le plus proche en {{language, language}} n’est pas proposé, car la coordination a refusé ce tandem.',
    ended:
      'Le profil le plus proche en {{language, language}} n’est pas proposé, car leur précédent tandem a pris fin.',
    blocked: 'Le profil le plus proche en {{language, language}} est exclu, car un blocage sépare ces deux personnes.',
    byHand: 'Vous pouvez toujours jumeler à la main.',
    openApplication: 'Ouvrir la candidature',
  },
  button: {
    online: 'En ligne aussi',
    in_person: 'Sur place aussi',
    slots: '{{slots, list, capital}}',
    accept_fluent: 'Un binôme qui parle couramment',
    add_fluent_language: 'Je parle couramment {{language, language}}',
    add_native_language: 'Je parle {{language, language}} comme une langue maternelle',
    done: 'Vos préférences sont à jour',
    undo: 'Annuler',
  },
  change: {
    online: 'accepter aussi les rencontres en ligne',
    in_person: 'accepter aussi les rencontres sur place',
    accept_fluent: 'accepter un binôme qui parle couramment',
    fluentLanguage: {
      learner: 'ajouter {{language, language, le}} (si vous le parlez couramment)',
      coordinator: 'ajouter {{language, language, le}} (si cette personne le parle couramment)',
    },
    slots: 'être libre {{slots, list}}',
    language: {
      learner: 'ajouter {{language, language, le}} (si vous le parlez comme une langue maternelle)',
      coordinator: 'ajouter {{language, language, le}} (si cette personne le parle comme une langue maternelle)',
    },
    learner_one: '{{changes, list, capital}} : cela vous ferait un binôme possible de plus.',
    learner_other: '{{changes, list, capital}} : cela vous ferait {{count}} binômes possibles de plus.',
    coordinator_one: '{{changes, list, capital}} : cela ferait un profil compatible de plus.',
    coordinator_other: '{{changes, list, capital}} : cela ferait {{count}} profils compatibles de plus.',
  },
}
