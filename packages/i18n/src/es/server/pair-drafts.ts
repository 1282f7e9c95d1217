import type { Translation } from '../../catalogue'

export const pairDrafts: Translation<'pairDrafts'> = {
  meetingInPerson:
    '¿Estás quedando en persona con {{partner}}? Si es así, estupendo: dímelo y no hagas caso del resto.',
  howIsItGoing: '¿Qué tal va tu tándem con {{partner}}?',
  notStarted: {
    opening: 'Tu tándem con {{partner}} se creó {{when}}. ¡El primer mensaje suele ser el más difícil!',
    hello: 'Para empezar, saluda en «$t(navigation.chat)» y propón una hora.',
    meeting:
      'En el primer encuentro, dedica la mitad del tiempo al {{language, language}} y la otra mitad al {{teaching, language}}, y acuerda los objetivos y la forma de corregir.',
    interest: 'Para empezar puedes hablar de {{subject}}, que también le interesa.',
    question: '¿Quieres dar tú el primer paso, o te ayudo con el mensaje?',
  },
  partnerSilent: {
    opening: 'Espero que estés bien. Gracias por seguir pendiente de tu tándem.',
    sorry: 'Siento que no hayas tenido respuesta.',
    silence_one: 'Parece que {{partner}} lleva {{count}} día sin escribir.',
    silence_other: 'Parece que {{partner}} lleva {{count}} días sin escribir.',
    notAboutYou: 'Suele deberse a los exámenes o a una semana complicada, no a ti.',
    nudge: 'Podrías enviarle un mensaje corto proponiendo una hora para hablar.',
    question: '¿Quieres intentarlo una semana más, o prefieres buscar otra pareja de tándem?',
    recent:
      'Sé que esperar no es agradable. {{partner}} participó en el tándem por última vez {{when}}, y durante el curso es normal pasar unos días sin respuesta.',
    justMatched:
      'Sé que esperar no es agradable. Tu tándem con {{partner}} se creó {{when}}, y la primera respuesta suele tardar unos días.',
    recentQuestion: '¿Me avisas si pasa una semana sin noticias? Entonces podemos buscar otra pareja de tándem.',
    nobodyWrote:
      'En la aplicación todavía no aparece ningún mensaje de ninguna de las dos partes, así que puede que {{partner}} también te esté esperando.',
    elsewhereQuestion: '¿O ya le has escrito fuera de la aplicación?',
    wroteLast:
      'Según la aplicación, {{partner}} te escribió {{when}} y desde entonces no hay ningún mensaje tuyo. Solo veo las fechas, nunca el texto.',
    look: 'Echa un vistazo en «$t(navigation.chat)». Contestar proponiendo una hora suele bastar para retomar el contacto.',
    lookQuestion: '¿Ves ese mensaje, o esperas respuesta por otro medio?',
    general: 'Cuando la otra persona no contesta, suele ayudar un mensaje corto que proponga una hora.',
  },
  learnerSilent: {
    opening: '¿Qué tal vas con el {{language, language}}? Sé que durante el curso a veces falta tiempo.',
    partnerWrote: '{{partner}} te escribió {{when}}.',
    shortAnswer:
      'Basta con un mensaje corto, aunque sea «Semana complicada, ¿hablamos pronto?» en {{teaching, language}}. Si tienes poco tiempo, 15 minutos a la semana en cada idioma ya ayudan.',
    question: '¿Quieres continuar, o prefieres dejarlo de momento? Las dos opciones están bien.',
    notTooLate:
      'No es tarde para escribir a {{partner}}. Casi todos los tándems tienen algún parón, y no hace falta una larga disculpa.',
    wroteLately: 'Veo que estuviste en contacto {{when}}, así que no ha pasado tanto tiempo como quizá te parece.',
    general: 'Casi todos los tándems tienen algún parón, así que no te sientas mal por ello.',
  },
  goneQuiet: {
    quiet_one: 'El chat lleva {{count}} día parado.',
    quiet_other: 'El chat lleva {{count}} días parado.',
    fixedTime: 'Pasa en muchos tándems, y suele ayudar tener una hora fija cada semana.',
    restart: 'Para retomarlo, podrías enviar una pregunta sobre {{subject}}.',
    question: '¿Quieres probarlo, o ha cambiado algo para ti?',
  },
  oneSided: {
    maybeInPerson: '¿Hay también encuentros en persona? Yo solo veo el número de mensajes.',
    maybeWrong: 'Solo veo el número de mensajes, así que puedo equivocarme.',
    learner_writes:
      'Últimamente casi todos los mensajes son tuyos. A algunas personas les resulta más fácil hablar que escribir, así que podrías preguntarle qué le va mejor.',
    partner_writes:
      'Últimamente recibes más mensajes de los que envías. Los tuyos no tienen que ser largos ni perfectos: basta con una respuesta y una pregunta.',
    equalTime:
      'Al hablar, propón repartir el tiempo por igual: 20 minutos solo en {{language, language}} y luego 20 minutos solo en {{teaching, language}}.',
    question: '¿Te parece equilibrado el intercambio, o te gustaría cambiar algo?',
  },
  sharedTime: {
    none: 'Según los perfiles, no coincides con {{partner}} en ninguna franja. Aun así, un tándem puede funcionar bien por mensajes.',
    byMessage:
      'Podrías escribir un día en {{language, language}} y al siguiente en {{teaching, language}}, y contestar cuando tengas tiempo.',
    voiceNotes: 'Para practicar también la expresión oral, toca + en el chat y elige «$t(media.kind.voice)».',
    question: '¿Te serviría, o prefieres a alguien con tu mismo horario?',
    some: 'Con media hora a la semana basta para un tándem, y según los perfiles sí coincides con {{partner}}.',
    busyWeeks: 'Las semanas en que no puedas quedar, sigue por mensajes.',
    someQuestion:
      '¿Te sigue viniendo bien esa franja? Si no, actualiza tu disponibilidad en «$t(navigation.me)» y dime si prefieres otra pareja de tándem.',
    general:
      'Con media hora a la semana basta para un tándem, y coincidir en el horario es lo que más cuenta al emparejar. Puedes actualizar tu disponibilidad en «$t(navigation.me)».',
  },
  levelGap: {
    normal:
      'En un tándem es normal tener niveles distintos, y las dos partes salen ganando: cada persona domina su propio idioma.',
    learner_ahead:
      'Tienes más nivel de {{language, language}} que {{partner}} de {{teaching, language}}, así que es fácil acabar hablando siempre en {{language, language}}.',
    partner_ahead:
      '{{partner}} tiene más nivel de {{teaching, language}} que tú de {{language, language}}, así que es fácil acabar hablando siempre en {{teaching, language}}. ¡Pero la mitad del tiempo es tuya!',
    tip: {
      learner_ahead:
        'Usa un temporizador para dar el mismo tiempo a cada idioma. En {{teaching, language}}, habla despacio y espera a que termine cada frase antes de ayudar. No hace falta que expliques gramática: un tándem no es una clase.',
      partner_ahead:
        'Usa un temporizador y empieza en {{language, language}}, cuando aún tienes energía. Prepara un tema sencillo antes de quedar, y propón cambiar de idioma cada cinco minutos.',
      unclear:
        'Usa un temporizador con {{partner}} para dar el mismo tiempo a cada idioma. Las dos mitades no tienen que ser igual de difíciles: quien tenga menos soltura prepara un tema sencillo, y la otra persona habla despacio.',
    },
    testQuestion:
      'Si dudas de tu nivel, la prueba está en «$t(navigation.me)». ¿Quieres probar el temporizador la próxima vez?',
    similarQuestion:
      'Los perfiles indican niveles parecidos, pero son solo estimaciones. ¿En qué notas más la diferencia?',
    unknownQuestion:
      'No puedo comparar los niveles, porque no están los dos indicados en la aplicación. ¿A quién le cuesta más?',
  },
  cancellations: {
    opening: 'Desanima que los encuentros se cancelen, y no pasa nada por hablarlo abiertamente.',
    agree:
      'Acuerda con {{partner}} una hora fija cada semana, y que quien no pueda avise con un día de antelación. Media hora es más fácil de cumplir que un encuentro largo.',
    question: '¿Quieres probar primero así? Si sigue pasando, puedo terminar el tándem y buscarte otro.',
    general: 'Lo más fácil de cumplir es un encuentro corto a una hora fija cada semana.',
  },
  change: {
    possible: 'Puedes cambiar de pareja de tándem, y no tienes que dar explicaciones. No siempre hay sintonía.',
    how: 'Puedo terminar tu tándem con {{partner}}, o puedes hacerlo tú en «$t(navigation.me)», «$t(settings.title)». La otra persona solo sabrá que ha terminado, nunca el motivo.',
    next: 'Después toca «$t(home.seat.lookAgain)» en «$t(navigation.home)» y buscaremos a otra persona. No puedo prometerte una fecha.',
    question: '¿Quieres que lo termine yo? Y si algo te ha incomodado, cuéntamelo, por favor.',
  },
  ended: {
    when: 'Tu tándem de {{language, language}} terminó {{when}}.',
    comfort: 'Espero que estés bien. Lo que has aprendido se queda contigo.',
    noReason:
      'La aplicación nunca dice el motivo, a ninguna de las dos partes. Puedes seguir leyendo el chat, y conservas tu vocabulario y tu diario.',
    journal: 'Puede ayudarte anotar en tu diario algo que quieras mantener y algo que quieras cambiar la próxima vez.',
    looking: 'Te estamos buscando otra pareja de tándem, pero no puedo prometerte una fecha.',
    notLooking: 'Solo buscaremos otra pareja de tándem cuando tú lo digas.',
    nextQuestion: '¿Hay algo que te gustaría que fuera distinto en tu próximo tándem?',
    lookQuestion: '¿Quieres volver a buscar ya, o prefieres descansar primero?',
    stillActive: 'En la aplicación, tu tándem de {{language, language}} con {{partner}} sigue activo.',
    offer:
      'Si en realidad ya se ha acabado, puedo darlo por terminado. Podrás seguir leyendo el chat y buscar otro tándem cuando quieras.',
    offerQuestion: '¿Quieres que lo haga, o te refieres a otro tándem?',
    general: 'Cuando un tándem termina, conservas tu vocabulario y tu diario, y puedes buscar otro.',
  },
}
