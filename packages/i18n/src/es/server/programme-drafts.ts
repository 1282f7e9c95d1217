import type { Translation } from '../../catalogue'

export const programmeDrafts: Translation<'programmeDrafts'> = {
  pause: {
    possible:
      'Claro que puedes hacer una pausa. Tu cuenta se queda como está y no se pierde nada de lo que hay en ella.',
    tandem:
      'No hace falta terminar nada. Basta con decir a {{partners, list}} cuándo piensas volver, para que tu silencio no preocupe.',
    promise:
      'Voy a pausar tu búsqueda de tándem de {{languages, language, list}}, para que no empiece ninguno mientras no estás. Puedes volver a activarla en «$t(navigation.home)».',
    paused:
      'Tu búsqueda está en pausa, así que no empezará ningún tándem mientras no estás. Puedes volver a activarla en «$t(navigation.home)».',
    closing: '¡Que te vaya muy bien hasta entonces!',
  },
  leaving: {
    possible: 'Gracias por avisar. Puedes dejar el programa cuando quieras, sin dar explicaciones.',
    tandem:
      'Si quieres, despídete primero de {{partners, list}}, porque el chat se cierra al terminar el tándem. Luego elige «$t(settings.tandems.end)» en «$t(navigation.me)», «$t(settings.title)», o dímelo y lo hago yo.',
    promise: 'Voy a detener tu búsqueda, para que no empiece ningún tándem nuevo.',
    idle: 'No tienes tándem ni te estamos buscando uno, así que no tienes que hacer nada más.',
    account:
      'Puedes conservar tu cuenta para más adelante, o borrarla definitivamente con «$t(settings.deletion.title)», en «$t(settings.title)».',
    closing: '¡Que te vaya muy bien!',
  },
  credit: {
    rule: 'Esta es la norma de nuestra universidad sobre los créditos por el tándem: {{rule}}',
    record:
      'La aplicación cuenta tus horas con {{partner}} y las muestra en su perfil. Cuentan las llamadas en la aplicación y los encuentros fijados con «$t(meetings.propose)» que las dos partes confirmen después.',
    question: '¿Responde esto a tu pregunta, o necesitas algo más por nuestra parte?',
  },
  technical: {
    sorry: 'Siento que la aplicación te esté dando problemas.',
    fix: {
      call: 'Para las llamadas, comprueba que la cámara y el micrófono tienen permiso en los ajustes del navegador o del móvil, y cierra otras aplicaciones que los usen. Si sigue sin haber imagen o sonido, prueba otra red, o abre Tandem en un navegador actualizado y pide lo mismo a tu pareja de tándem. Mientras tanto, el chat funciona.',
      sign_in:
        'Puedes cambiar tu contraseña en «$t(navigation.me)», «$t(settings.title)». Si no la recuerdas, elige «$t(auth.forgot)» al iniciar sesión, con tu correo de la universidad. No des nunca tu contraseña a nadie, ni siquiera a mí.',
      notifications:
        'Abre «$t(navigation.me)», luego «$t(settings.title)», y comprueba qué notificaciones están activadas. En cualquier caso, los mensajes sin leer se ven en las pestañas al abrir la aplicación.',
      messages:
        'Un mensaje marcado como «$t(conversation.delivery.queued)» está guardado en tu dispositivo y se enviará en cuanto tengas conexión. Prueba otra red, y luego cierra la aplicación y vuelve a abrirla. No cierres la sesión, porque eso borra todo lo que no se ha enviado.',
      other:
        'Comprueba tu conexión, y luego cierra la aplicación y vuelve a abrirla, o recarga la página. No cierres la sesión, porque eso borra todo lo que no se ha enviado.',
    },
    question: 'Si con eso no se arregla, ¿me dices qué dispositivo usas y qué pone exactamente en la pantalla?',
  },
  privacy: {
    chat: 'La coordinación no puede leer tus chats, tu vocabulario ni tu diario. Solo vemos cuánto contacto hay y cuándo, y los mensajes que se adjunten a una denuncia. La aplicación nunca graba las llamadas.',
    profile:
      'Tu pareja de tándem ve tu nombre, tu universidad y tu perfil, pero nunca tu correo, tu diario ni esta conversación.',
    storage:
      'Tus datos se guardan en el servidor del propio programa, al que solo tienen acceso directo quienes lo administran. La aplicación no tiene publicidad ni rastreo.',
    deletion:
      'Puedes borrar tus datos en «$t(navigation.me)», «$t(settings.title)», con «$t(settings.deletion.title)». Así se eliminan tu perfil, tu vocabulario, tu diario y esta conversación. Tu pareja de tándem conserva tus mensajes del chat, sin tu nombre, y se guardan las denuncias y los bloqueos.',
    download: 'En el mismo sitio, «$t(account.download.title)» te da una copia.',
    question: '¿Quieres saber algo más sobre tus datos?',
  },
  thanks: {
    welcome: 'De nada, ¡y gracias a ti por escribir!',
    enjoy: 'Que disfrutes del {{language, language}} con {{partner}}.',
    closing: 'Escríbeme por aquí siempre que necesites algo.',
  },
  safety: {
    opening:
      'Gracias por contármelo. Lo siento, y me lo tomo en serio. Nadie tiene por qué aceptar un comportamiento que le incomode o le dé miedo, y no es culpa tuya.',
    danger:
      'Si estás en peligro ahora mismo, llama primero a los servicios de emergencia. Este es el contacto de emergencia de la universidad: {{contact}}',
    report:
      'Si se trata de una pareja de tándem, no tienes por qué contestar ni volver a quedar. En su perfil, «$t(reports.block.action)» corta al instante todo contacto en la aplicación. Con «$t(reports.action)» puedes enseñarnos mensajes, que de otro modo no podemos leer. A esa persona no se le informa de la denuncia.',
    evidence:
      'No tienes por qué contestar a esa persona ni quedar con ella. Por favor, guarda los mensajes que hayas recibido.',
    question: '¿Estás a salvo en este momento? Cuéntame solo lo que quieras, y decidiré contigo el siguiente paso.',
    seen: 'He visto que es urgente, y quiero ayudarte.',
    whatHappened: '¿Estás a salvo en este momento? Dime qué necesitas de mí en primer lugar.',
  },
  wellbeing: {
    opening:
      'Gracias por contármelo; has hecho bien en escribir. Siento que estés pasando por un momento tan difícil. No tienes por qué afrontarlo sin ayuda.',
    counselling: 'En la universidad puedes hablar con alguien con formación para ayudarte: {{contact}}',
    danger:
      'Si no puede esperar, o si hay peligro para ti o para otra persona, llama ahora mismo a los servicios de emergencia. Este es nuestro contacto de emergencia: {{contact}}',
    question:
      'El tándem puede esperar todo lo que necesites. ¿Hay alguien de confianza con quien puedas hablar hoy? También puedo ayudarte a dar el primer paso.',
  },
}
