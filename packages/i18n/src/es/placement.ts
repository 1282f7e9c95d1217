import type { Translation } from '../catalogue'

export const placement: Translation<'placement'> = {
  title: 'Prueba de nivel de {{language, language}}',
  invitation:
    '{{total}} preguntas breves que se adaptan a ti. Tu nivel nos ayuda a encontrar a alguien que encaje contigo.',
  start: 'Hacer la prueba de nivel',
  retake: 'Repetir la prueba',
  resume: 'Seguir en la pregunta {{number}}',
  startOver: {
    label: 'Empezar de nuevo',
    title: '¿Empezar la prueba de nuevo?',
    message: 'Se descartarán las respuestas que llevas.',
  },
  current: 'Tu nivel actual: {{level}}',
  needsConnection: 'No tienes conexión, y la prueba la necesita.',
  offlineHint: 'Tus respuestas están guardadas. La prueba seguirá cuando recuperes la conexión.',
  progress: 'Pregunta {{number}} de {{total}}',
  fillGap: 'Completa el hueco',
  chooseAnswer: 'Elige la respuesta',
  read: 'Lee y responde',
  gap: 'hueco',
  dontKnow: 'No lo sé',
  next: 'Siguiente',
  finish: 'Ver mi nivel',
  saved: 'Cada respuesta se guarda, así que puedes parar y volver después.',
  result: {
    heading: 'Tu nivel de {{language, language}}',
    A0: 'Estás empezando. Aquí hay sitio para quien parte de cero, y también puedes tener tándem.',
    score: 'Aciertos: {{correct}} de {{total}}',
    band: '{{correct}} de {{asked}}',
    rule: 'Tu nivel es el más alto en el que has acertado al menos el {{percent}} %.',
    estimate:
      'Es una estimación para emparejarte y orientarte, no un certificado. Si no te convence, cámbiala en Perfil.',
  },
}
