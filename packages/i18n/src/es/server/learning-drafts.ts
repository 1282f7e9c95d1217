import type { Translation } from '../../catalogue'

export const learningDrafts: Translation<'learningDrafts'> = {
  firstMeeting: {
    in_person:
      'Para el primer encuentro con {{partner}} basta algo sencillo: más o menos una hora, en un lugar público como una cafetería.',
    online:
      'Para el primer encuentro con {{partner}} basta algo sencillo: una videollamada de 30 a 45 minutos desde el chat.',
    both: 'Para el primer encuentro con {{partner}} basta algo sencillo: una hora como mucho, en un lugar público o por videollamada.',
    general: 'Para el primer encuentro basta algo sencillo: una hora como mucho, la mitad en cada idioma.',
    halves: 'Dedica la mitad del tiempo al {{language, language}} y la otra mitad al {{teaching, language}}.',
    agree:
      'Después de las presentaciones, conviene acordar tres cosas: los objetivos, cómo corregir y cuándo volver a quedar.',
    goals: 'Cuéntale lo que quieres practicar, según tu perfil: {{skills, noun, list}}.',
    prepare: {
      A: 'Con tu nivel, ayuda llevar cinco frases sobre ti y tres preguntas sencillas.',
      B: 'Con tu nivel, basta con llevar unas preguntas y una foto de la que hablar.',
      C: 'Con tu nivel, conviene decir qué matices quieres trabajar, para recibir comentarios útiles.',
    },
    question: '¿Te queda alguna duda?',
  },
  place: {
    campus: 'Aquí pueden quedar los tándems en nuestra universidad: {{places}}',
    choose:
      'Elige el sitio con {{partner}}. Para los primeros encuentros, lo mejor es un lugar público y sin mucho ruido.',
    general: 'Para los primeros encuentros, lo mejor es un lugar público y sin mucho ruido.',
    orCall: 'También puedes quedar por vídeo: abre el chat y toca «$t(calls.call)».',
    question: '¿Te vendría bien?',
    online:
      'Tu tándem con {{partner}} es en línea, así que los encuentros son por vídeo: abre el chat y toca «$t(calls.call)». Solo necesitas un sitio tranquilo y, si puedes, auriculares.',
    onlineOnly:
      'Has elegido los encuentros en línea, así que hablarás con tu pareja de tándem por videollamada en la aplicación. Puedes cambiarlo en «$t(navigation.me)», «$t(onboarding.preferences.title)».',
    onlineQuestion: '¿Te parece bien, o esperabas quedar en persona?',
  },
  balance: {
    rule: 'En un tándem, a cada idioma le corresponde la mitad del tiempo, y puedes pedirlo sin problema. Es muy habitual pasarse al idioma más fácil sin darse cuenta.',
    timer:
      'Propón a {{partner}} usar un temporizador: {{minutes}} minutos solo en {{language, language}} y otros tantos solo en {{teaching, language}}. Empieza por el idioma que ha tenido menos tiempo. En el chat se puede cambiar de idioma cada día.',
  },
  corrections: {
    agree:
      'Las correcciones funcionan mejor cuando se acuerdan. Dile a {{partner}} cuánto quieres que te corrija, y pregúntale lo mismo. No es de mala educación en absoluto.',
    general:
      'Las correcciones funcionan mejor cuando se acuerdan al principio: di cuánto quieres que te corrijan, y pregunta lo mismo.',
    how: 'Al hablar, lo mejor es dejar terminar a la otra persona y repasar dos o tres errores al final. En el chat, abre ⋮ junto a un mensaje y elige «$t(corrections.action)». No hace falta explicar la gramática: basta con mostrar cómo se diría.',
    focus: {
      A: 'Con tu nivel de {{language, language}}, céntrate en los errores que impiden entenderte.',
      B: 'Con tu nivel de {{language, language}}, elige un punto para cada semana, por ejemplo los tiempos del pasado.',
      C: 'Con tu nivel de {{language, language}}, pregunta también por lo que es correcto pero no suena natural.',
    },
    question: '¿Te parece una buena forma de hacerlo?',
  },
  nerves: {
    normal:
      'Casi todo el mundo siente nervios al hablar otro idioma, y de verdad se pasa después de las primeras veces.',
    partnerToo: '{{partner}} también está aprendiendo, y está en la misma situación con el {{teaching, language}}.',
    anyPartner: 'En un tándem la otra persona también aprende, y nadie te pone nota.',
    small:
      'Ve poco a poco: primero mensajes y luego diez minutos de conversación. Prepara tres frases sobre {{subject}} y ten tus notas a mano. También ayuda decir sin más que te da un poco de apuro.',
    level: {
      A: 'Con tu nivel, las palabras sueltas y las pausas largas son totalmente normales.',
      B: 'Con tu nivel, puedes describir la palabra que te falta y seguir.',
      C: 'Con tu nivel, tú notas tus errores mucho más que nadie.',
    },
    question: '¿Qué pequeño paso ves posible esta semana?',
  },
  ideas: {
    together: 'Aquí tienes tres ideas para tu próxima conversación con {{partner}}:',
    general: 'Aquí tienes tres ideas para una conversación en {{language, language}}:',
    list: {
      A: '• Enseñar tres fotos del móvil y describirlas.\n• Comparar cómo es un día normal para cada cual.\n• Preparar cinco preguntas sencillas sobre {{subject}}.',
      B: '• Contar la historia de una foto del móvil.\n• Comparar una fiesta o una costumbre de la infancia.\n• Comentar un vídeo corto o un artículo sobre {{subject}}.',
      C: '• Debatir una noticia y luego cambiar de postura.\n• Explicar un chiste o una expresión difícil de traducir.\n• Hacer una entrevista sobre {{subject}}, como para un pódcast.',
    },
    takeTurns: 'Ayuda elegir el tema por turnos, un día antes de quedar.',
    sheets: 'También puedes buscar una ficha de actividad en «$t(navigation.learn)».',
    question: '¿Cuál te gustaría probar primero?',
  },
  exam: {
    useful: 'Un tándem es una buena práctica para un examen de {{language, language}}, sobre todo para la parte oral.',
    together:
      'Lleva una tarea de un modelo de examen y pide a {{partner}} que te examine. Respeta el tiempo de la prueba y pídele dos o tres comentarios al final. Ofrécele la misma ayuda en tu idioma.',
    alone:
      'No hace falta esperar a tener tándem para empezar. Haz cada semana una tarea de un modelo de examen en el tiempo previsto, y grábate en la parte oral.',
    limits:
      'Un tándem no es una clase, así que consulta también los criterios oficiales de evaluación. Tu nivel en la aplicación es solo una estimación y no predice tu resultado.',
    question: '¿Con qué tipo de tarea te gustaría empezar?',
  },
  skill: {
    goal: {
      speaking: 'Quieres mejorar tu expresión oral en {{language, language}}.',
      writing: 'Quieres mejorar tu expresión escrita en {{language, language}}.',
      listening: 'Quieres mejorar tu comprensión auditiva en {{language, language}}.',
      reading: 'Quieres mejorar tu comprensión lectora en {{language, language}}.',
    },
    asked: {
      speaking: 'Te propongo una forma de practicar la expresión oral en {{language, language}}.',
      writing: 'Te propongo una forma de practicar la expresión escrita en {{language, language}}.',
      listening: 'Te propongo una forma de practicar la comprensión auditiva en {{language, language}}.',
      reading: 'Te propongo una forma de practicar la lectura en {{language, language}}.',
      vocabulary:
        'Las palabras nuevas en {{language, language}} se recuerdan mejor si aprendes pocas cada vez y las usas pronto.',
      grammar: 'Tu gramática en {{language, language}} mejorará antes si trabajas un solo punto cada vez.',
      pronunciation: 'Tu pronunciación en {{language, language}} mejorará antes si trabajas un solo sonido cada vez.',
    },
    question: '¿Quieres probarlo durante una semana, o te propongo otra cosa?',
    levelQuestion: '¿Puedes indicar tu nivel en «$t(navigation.me)»? Así podré proponerte algo más ajustado.',
  },
}
