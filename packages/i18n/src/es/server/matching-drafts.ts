import type { Translation } from '../../catalogue'

export const matchingDrafts: Translation<'matchingDrafts'> = {
  approval: {
    thanks: '¡Gracias por apuntarte para aprender {{languages, language, list}}!',
    received: 'Hemos recibido tu solicitud y nos falta revisarla.',
    comesFirst: 'Todavía no tienes pareja de tándem porque la búsqueda no empieza hasta que revisamos tu solicitud.',
    promise: 'Voy a mirarla ahora, y la aplicación te avisará en cuanto haya una decisión.',
    takeTest:
      'Mientras tanto, haz la prueba de nivel de {{languages, language, list}} y marca todas las franjas en las que podrías quedar.',
    setLevel:
      'Mientras tanto, indica tu nivel de {{languages, language, list}} y marca todas las franjas en las que podrías quedar.',
    checkTimes: 'Mientras tanto, comprueba que tu perfil recoge todas las franjas en las que podrías quedar.',
    moreTimes: 'Cuantas más haya, más fácil será encontrarte pareja de tándem.',
    question: '¿Tienes alguna preferencia para tu tándem que deba saber?',
    approved: 'Tu solicitud está aprobada. ¡Te damos la bienvenida al programa!',
    approvedQuestion: '¿Lo ves así en «$t(navigation.home)», o la aplicación te muestra otra cosa?',
  },
  matched: {
    already:
      'Ya tienes pareja de tándem de {{language, language}}: {{partner}}. El tándem empezó {{when}}, y puedes escribirle en «$t(navigation.chat)».',
    onePerLanguage:
      'Puedes tener un tándem por cada idioma que aprendes. Para añadir un idioma, abre «$t(navigation.me)» y luego «$t(onboarding.preferences.title)».',
    question: '¿Buscas a alguien para otro idioma, o es que este tándem no te funciona?',
  },
  wait: {
    looking: 'Estamos buscando tu pareja de tándem de {{language, language}}.',
    long_one: 'Llevas {{count}} día esperando un tándem de {{language, language}}, y lo siento.',
    long_other:
      'Llevas {{count}} días esperando un tándem de {{language, language}}, y siento que esté tardando tanto.',
    noDate: 'No puedo prometerte una fecha.',
    fluent:
      'Sin embargo, podría encajar contigo alguien que habla {{language, language}} con fluidez, y voy a mirarlo.',
    nothingToChange: 'No tienes que cambiar nada. La aplicación te avisará cuando tengas pareja de tándem.',
    timesQuestion: '¿Sigue siendo correcta la disponibilidad de tu perfil?',
    invite:
      'Si conoces a alguien en la universidad que hable {{language, language}}, dile que se apunte. Mientras tanto, puedes practicar con las fichas de actividad, en «$t(navigation.learn)».',
    keepWaitingQuestion: '¿Quieres seguir esperando o añadir otro idioma?',
    changes_one: 'Tendrías {{count}} posible pareja de tándem si añadieras esto a tu perfil: {{changes, list}}.',
    changes_other: 'Tendrías {{count}} posibles parejas de tándem si añadieras esto a tu perfil: {{changes, list}}.',
    nativeQuestion: '¿Hablas {{added, language}} como una lengua materna, o prefieres esperar?',
    changesQuestion: '¿Te vendría bien, o prefieres esperar?',
  },
  cause: {
    no_speakers: 'Por ahora no podemos proponerte a nadie que tenga el {{language, language}} como lengua materna.',
    otherLanguages:
      'Por ahora, las personas que hablan {{language, language}} y que podríamos proponerte no están aprendiendo {{spoken, language, or}}.',
    ownMode:
      'Has elegido quedar en persona, y por ahora no tenemos a nadie para {{language, language}} que pueda quedar en tu campus.',
    mode: 'Por ahora, las personas que podríamos proponerte para {{language, language}} solo quieren quedar en persona, en su propio campus.',
    low_score:
      'Por ahora, las personas que podríamos proponerte para {{language, language}} coinciden contigo en muy pocas horas.',
    paired_elsewhere:
      'Por ahora, las personas que hablan {{language, language}} y encajarían contigo no están libres para un nuevo tándem.',
    proposed: 'La buena noticia es que hemos encontrado una posible pareja de tándem. Aún falta confirmarla.',
    awaiting_run_one:
      'La buena noticia es que tu perfil encaja con {{count}} persona que habla {{language, language}}, así que lo miraré en la próxima ronda de emparejamientos.',
    awaiting_run_other:
      'La buena noticia es que tu perfil encaja con {{count}} personas que hablan {{language, language}}, así que lo miraré en la próxima ronda de emparejamientos.',
  },
  change: {
    morning: 'el {{day, weekday}} por la mañana',
    afternoon: 'el {{day, weekday}} a mediodía',
    evening: 'el {{day, weekday}} por la tarde',
    add_fluent_language: 'el {{language, language}} como idioma que hablas con fluidez',
    accept_fluent: 'que te sirve alguien que hable con fluidez',
    native: 'el {{language, language}} como lengua materna',
    online: 'los encuentros en línea',
    in_person: 'los encuentros en persona',
  },
  paused: {
    state:
      'Tu búsqueda de pareja de tándem de {{language, language}} está en pausa, así que ahora mismo no buscamos a nadie.',
    how: 'Cuando quieras, comprueba que la disponibilidad de tu perfil sigue siendo correcta. Luego activa la búsqueda en «$t(navigation.home)», o pídeme que lo haga.',
    question: '¿Quieres volver a buscar o seguir en pausa de momento?',
  },
  ownPartner: {
    welcome: 'Claro que puedes hacer el tándem con alguien a quien ya conoces.',
    conditions:
      'Hace falta que las dos solicitudes estén aprobadas y que cada persona hable el idioma que aprende la otra.',
    how: 'Después abre «$t(ownPartner.title)» en «$t(navigation.home)», toca «$t(ownPartner.give.make)» y dale el código a la otra persona. Ella lo introduce en el mismo sitio, tú aceptas y confirmamos el tándem.',
    question: '¿Me avisas si algo no funciona?',
    taken:
      'Solo puedes tener un tándem de {{language, language}}, así que antes tendría que terminar el que tienes con {{partner}}.',
    takenQuestion: '¿Es eso lo que quieres, o se trata de otro idioma?',
  },
  level: {
    unset: 'Todavía no has indicado tu nivel de {{language, language}}. Solo lleva unos minutos.',
    tested:
      'La prueba de nivel te ha situado en un {{level}} de {{language, language}}. Es solo una estimación, y puedes cambiarla cuando quieras.',
    chosen: 'Has elegido el nivel {{level}} de {{language, language}}, y puedes cambiarlo cuando quieras.',
    withTest:
      'Abre «$t(navigation.me)» y toca el idioma. Ahí puedes hacer la prueba de nivel tantas veces como quieras, o elegir la descripción que mejor te encaje.',
    withoutTest:
      'Abre «$t(navigation.me)», toca el idioma y elige la descripción que mejor te encaje. La aplicación no tiene prueba de {{language, language}}.',
    purpose: 'Tu nivel no es una nota: solo nos ayuda a encontrar a la persona adecuada y a aconsejarte bien.',
    keepsTandem: 'Cambiarlo no afecta a tu tándem con {{partner}}.',
    question: '¿Quieres que te ayude a elegir?',
    unsetQuestion: '¿Has estudiado {{language, language}} antes o empiezas de cero? Las dos cosas valen.',
  },
  beginner: {
    praise: '¡Qué bien que empieces con el {{language, language}}! Aquí se puede empezar de cero sin ningún problema.',
    welcome:
      'Aquí se puede empezar de cero sin ningún problema: no necesitas saber nada de {{language, language}} para hacer un tándem.',
    say: 'Todavía no has indicado tu nivel. Si empiezas de cero, abre «$t(navigation.me)», toca el idioma y elige «$t(onboarding.level.beginner)».',
    together:
      'Antes de quedar con {{partner}}, prepara diez palabras de un solo tema, por ejemplo sobre {{subject}}. Luego propón turnos cortos: cinco minutos en cada idioma.',
    alone: 'Para prepararte, aprende a presentarte y a preguntar «¿Cómo se dice…?» en {{language, language}}.',
    course: 'Un tándem no es una clase, así que un curso o un libro de iniciación te ayudará con la gramática.',
    subjectQuestion: '¿Con qué tema te gustaría empezar?',
    courseQuestion: '¿Ya tienes un curso o un libro, o quieres que te recomiende alguno?',
    higherLevel:
      'Eso sí, en tu perfil figura un {{level}} de {{language, language}}. Puedes cambiarlo en «$t(navigation.me)».',
    higherLevelQuestion: '¿Ese nivel es demasiado alto, o te refieres a otro idioma?',
  },
}
