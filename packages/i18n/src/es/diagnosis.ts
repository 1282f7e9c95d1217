import type { Translation } from '../catalogue'

export const diagnosis: Translation<'diagnosis'> = {
  cause: {
    no_speakers: 'Nadie lo tiene como lengua materna',
    speakers_want_other: 'Sus hablantes buscan otro idioma',
    mode: 'Sin modalidad en común',
    low_score: 'Muy poco en común',
    paired_elsewhere: 'Perfiles compatibles ocupados',
    awaiting_run: 'Hay perfiles compatibles',
    awaiting_approval: 'Hablante por aprobar',
    rejected: 'Pareja rechazada',
    ended: 'Solo encaja una pareja anterior',
    blocked: 'Lo impide un bloqueo',
  },
  learner: {
    no_speakers:
      'Por ahora no podemos ofrecerte a nadie con el {{language, language}} como lengua materna. Sigues en la lista de espera.',
    speakers_want_other_one:
      'Te hemos encontrado una persona que habla {{language, language}}, pero está aprendiendo {{wanted, language, list}}.',
    speakers_want_other_other:
      'Te hemos encontrado {{count}} personas que hablan {{language, language}}, pero están aprendiendo otros idiomas, como {{wanted, language, list}}.',
    mode_one:
      'Hemos encontrado una persona que encaja con tus idiomas, pero no comparte contigo ninguna modalidad de encuentro.',
    mode_other:
      'Hemos encontrado {{count}} personas que encajan con tus idiomas, pero no comparten contigo ninguna modalidad de encuentro.',
    low_score_one:
      'Hemos encontrado una persona con la que podrías reunirte, pero su tiempo libre coincide muy poco con el tuyo.',
    low_score_other:
      'Hemos encontrado {{count}} personas con las que podrías reunirte, pero su tiempo libre coincide muy poco con el tuyo.',
    paired_elsewhere_one: 'Hay una persona que encajaría contigo, pero ahora no está disponible.',
    paired_elsewhere_other: 'Hay {{count}} personas que encajarían contigo, pero ahora ninguna está disponible.',
    awaiting_run_one: 'Hay una persona que podría encajar contigo. La coordinación forma las parejas.',
    awaiting_run_other: 'Hay {{count}} personas que podrían encajar contigo. La coordinación forma las parejas.',
    proposed: 'Hemos encontrado una posible pareja de tándem. Falta que la coordinación la confirme.',
  },
  coordinator: {
    no_speakers:
      'Ninguna persona admitida aquí, ni en una universidad asociada a la tuya, tiene el {{language, language}} como lengua materna.',
    speakers_want_other_one:
      'El emparejamiento encuentra una persona que habla {{language, language}}, pero aprende {{wanted, language, list}}.',
    speakers_want_other_other:
      'El emparejamiento encuentra {{count}} personas que hablan {{language, language}}, pero aprenden otros idiomas, como {{wanted, language, list}}.',
    mode_one:
      'El emparejamiento encuentra una persona que encaja por idiomas, pero no tienen ninguna modalidad de encuentro en común.',
    mode_other:
      'El emparejamiento encuentra {{count}} personas que encajan por idiomas, pero ninguna comparte su modalidad de encuentro.',
    low_score_one:
      'El emparejamiento encuentra una persona con la que podría reunirse, pero la puntuación no basta para proponerla.',
    low_score_other:
      'El emparejamiento encuentra {{count}} personas con las que podría reunirse, pero la puntuación no basta para proponerlas.',
    paired_elsewhere_one: 'La única persona compatible ya tiene tándem o propuesta, o no está buscando.',
    paired_elsewhere_other: 'Las {{count}} personas compatibles ya tienen tándem o propuesta, o no están buscando.',
    awaiting_run_one: 'Hay una persona compatible libre. Inicia una ronda o empareja a mano.',
    awaiting_run_other: 'Hay {{count}} personas compatibles libres. Inicia una ronda o empareja a mano.',
    proposed: 'Hay una pareja propuesta, pendiente de confirmar en Parejas.',
    awaiting_approval: '{{name}} habla {{language, language}} y sería compatible en cuanto apruebes su solicitud.',
    awaiting_approval_only:
      '{{name}} habla {{language, language}} y espera tu aprobación, aunque eso no bastaría para que fuera compatible.',
    rejected:
      'No se propone a quien mejor encaja entre quienes hablan {{language, language}} porque la coordinación rechazó la pareja.',
    ended:
      'No se propone a quien mejor encaja entre quienes hablan {{language, language}} porque su tándem anterior terminó.',
    blocked:
      'No se puede emparejar con quien mejor encaja entre quienes hablan {{language, language}} porque hay un bloqueo entre ambas personas.',
    byHand: 'Aun así, puedes emparejar a mano.',
    openApplication: 'Abrir la solicitud',
  },
  button: {
    online: 'También en línea',
    in_person: 'También en persona',
    slots: '{{slots, list, capital}}',
    accept_fluent: 'Alguien que hable con fluidez',
    add_fluent_language: 'Hablo {{language, language}} con fluidez',
    add_native_language: 'Hablo {{language, language}} como lengua materna',
    done: 'Tus preferencias se han actualizado',
    undo: 'Deshacer',
  },
  change: {
    online: 'aceptar también encuentros en línea',
    in_person: 'aceptar también encuentros presenciales',
    accept_fluent: 'aceptar a alguien que hable con fluidez',
    fluentLanguage: {
      learner: 'añadir el {{language, language}} (si lo hablas con fluidez)',
      coordinator: 'añadir el {{language, language}} (si lo habla con fluidez)',
    },
    slots: 'estar libre {{slots, list}}',
    language: {
      learner: 'añadir el {{language, language}} (si lo hablas como una lengua materna)',
      coordinator: 'añadir el {{language, language}} (si lo habla como una lengua materna)',
    },
    learner_one: '{{changes, list, capital}} te daría una posible pareja de tándem más.',
    learner_other: '{{changes, list, capital}} te daría {{count}} posibles parejas de tándem más.',
    coordinator_one: '{{changes, list, capital}} aportaría un perfil compatible más.',
    coordinator_other: '{{changes, list, capital}} aportaría {{count}} perfiles compatibles más.',
  },
}
