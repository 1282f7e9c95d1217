import type { Translation } from '../catalogue'

export const chat: Translation<'chat'> = {
  title: 'Chat',
  languages: '{{languages, language, list, capital}}',
  localTime: 'Hora de allí: {{time}}',
  openProfile: '{{name}}, {{subtitle}}. Abrir el perfil',
  unread: '{{count}} sin leer',
  tip: 'Dedica la mitad del tiempo a cada idioma. Mantén pulsada una palabra para guardarla. Para ayudar con una frase, abre ⋮ a su lado y elige Corregir.',
  none: {
    title: 'Te estamos buscando pareja de tándem',
    message: 'Tu chat aparecerá aquí en cuanto tengas tándem.',
    action: 'Ver cómo va la búsqueda',
  },
  preview: {
    you: 'Tú:',
    draft: 'Borrador:',
    queued: 'En cola:',
    failed: 'No enviado:',
    correction: 'Corrección:',
    typing: 'Escribiendo…',
    none: 'Envía un saludo',
  },
  ended: {
    tag: 'Terminado',
    title: 'Este tándem ha terminado',
    message: 'Puedes seguir leyendo tus mensajes.',
    copyDraft: 'Copiar mi borrador',
    discardDraft: 'Descartarlo',
    empty: 'Aquí no hay mensajes',
  },
  starters: {
    title: 'Saluda a {{name}}',
    message: 'Equivocarse es parte de aprender. Empieza con una de estas frases o inténtalo en {{learning, language}}.',
    hello:
      '¡Hola! Soy {{me}}. Estoy aprendiendo {{learning, language}} y te ayudo con mucho gusto con el {{teaching, language}}.',
    interest: '¡Veo que tenemos un interés en común: {{interest, interest}}! ¿Cómo te aficionaste?',
    word: '¿Cuál es tu palabra favorita en {{learning, language}} y por qué?',
    meet: '¿Cuándo te viene bien vernos? Podríamos hablar la mitad en {{learning, language}} y la mitad en {{teaching, language}}.',
    talk: '¿Cuándo te viene bien hablar? Podríamos hacer la mitad en {{learning, language}} y la mitad en {{teaching, language}}.',
  },
}
