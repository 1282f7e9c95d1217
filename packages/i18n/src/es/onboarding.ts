import type { Translation } from '../catalogue'

export const onboarding: Translation<'onboarding'> = {
  step: 'Paso {{number}} de {{total}}',
  steps: {
    account: { title: 'Vamos a crear tu cuenta', hint: 'Solo la coordinación ve tu dirección de correo.' },
    languages: { title: '¿Qué idiomas?', hint: 'Tú ayudas con el tuyo y tu pareja de tándem, con el suyo.' },
    goals: { title: '¿Qué te gusta?', hint: 'Con intereses en común, la primera conversación sale sola.' },
    availability: {
      title: '¿Cuándo estás libre?',
      hint: 'Toca un día o un encabezado para marcarlo entero. Las horas son las de tu universidad.',
    },
    meeting: { title: '¿Cómo quieres reunirte?', hint: 'Podrás cambiarlo todo más adelante.' },
  },
  fields: {
    displayName: 'Tu nombre',
    displayNameHint: 'Tal como lo verá tu pareja de tándem.',
    preferredName: '¿Cómo te llamamos? (opcional)',
    preferredNameHint: 'Se usa en los saludos en lugar de tu nombre completo.',
    emailHint: 'Termina en {{domains}}',
    nativeLanguages: 'Mi lengua materna',
    targetLanguages: 'Quiero aprender',
    targetHint: 'También puedes empezar desde cero.',
    goals: 'Destrezas para practicar',
    interests: 'Intereses',
    mode: 'Modalidad',
    modeHint: {
      both: 'Más opciones de encontrar tándem.',
      in_person: 'Con alguien de tu universidad.',
      online: 'Con alguien de aquí o de una universidad asociada.',
    },
    bio: 'Sobre ti (opcional)',
    bioPlaceholder: 'Qué estudias y de qué te encantaría hablar',
  },
  level: {
    title: 'Tu nivel de {{language, language}}',
    question: '¿Qué tal tu {{language, language}}?',
    why: 'Nos ayuda a encontrar a alguien que encaje contigo. No hay respuestas incorrectas.',
    beginner: 'Empiezo desde cero',
    pick: 'O elige lo que mejor te describa',
    save: 'Guardar mi nivel',
    saved: 'Nivel de {{language, language}} guardado: {{level}}',
    canDo: {
      A1: 'Puedo presentarme y hacer preguntas muy sencillas.',
      A2: 'Me defiendo en situaciones cotidianas, como comprar o preguntar el camino.',
      B1: 'Puedo hablar de mi vida y mis planes y dar razones sencillas.',
      B2: 'Puedo seguir una conversación a ritmo nativo y defender mi opinión.',
      C1: 'Puedo debatir temas complejos y rara vez me faltan las palabras.',
      C2: 'Lo entiendo casi todo y digo exactamente lo que quiero decir.',
    },
  },
  preferences: {
    title: 'Perfil y preferencias',
    about: 'Sobre ti',
    languages: 'Idiomas',
    goals: 'Objetivos e intereses',
    availability: 'Tiempo libre',
  },
}
