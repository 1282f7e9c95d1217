import type { Translation } from '../catalogue'

export const ownPartner: Translation<'ownPartner'> = {
  title: 'Mi propia pareja de tándem',
  hint: 'Forma un tándem con alguien que conozcas',
  how: 'Una persona crea un código, la otra lo introduce y la primera acepta. Después, la coordinación confirma la pareja.',
  give: {
    title: 'Dar un código',
    make: 'Crear un código',
    renew: 'Nuevo código',
    copy: 'Copiar',
    until: 'Válido hasta el {{date}}',
  },
  enter: {
    label: 'El código que has recibido',
    send: 'Enviar código',
  },
  request: {
    title: '{{name}} ha introducido tu código',
    message: '{{university}}. Aprenderías {{language, language}} y enseñarías {{teaching, language}}.',
    agree: 'Aceptar',
    decline: 'Rechazar',
  },
  carryOn: 'Seguir con {{name}}',
  wish: {
    code_entered: 'Has introducido un código. Falta que acepte la persona que te lo dio.',
    carry_on: 'Quieres seguir con {{name}}. Tienen que pedirlo ambas personas, y hasta entonces no se avisa a nadie.',
    agreed: 'Has pedido este tándem, y {{name}} también. Falta que la coordinación lo confirme.',
    closed: 'El tándem que pediste no sigue adelante.',
  },
  withdraw: 'Retirar la petición',
  withdrawTitle: '¿Retirar tu petición?',
  withdrawMessage: 'Para formar el tándem más adelante, ambas personas tendrían que pedirlo de nuevo.',
  notification: 'Alguien ha introducido tu código de tándem',
  askedFor: 'Pareja solicitada',
  askedForHint: 'Estas dos personas se han elegido. La puntuación no cuenta y ninguna ronda sustituye esta propuesta.',
}
