import type { Translation } from '../catalogue'

export const auth: Translation<'auth'> = {
  signIn: 'Iniciar sesión',
  createAccount: 'Crear cuenta',
  email: 'Correo de la universidad',
  password: 'Contraseña',
  passwordHint: 'Al menos {{count}} caracteres.',
  expired: 'Tu sesión ha caducado. Vuelve a iniciarla y se enviará lo que quedó pendiente.',
  welcome: {
    title: 'Enseña tu idioma. Aprende el suyo.',
    pitch: 'Tu universidad te busca a alguien que habla lo que quieres aprender.',
    choose: 'Elige tu universidad',
    chooseFirst: 'Elige primero tu universidad.',
    search: 'Buscar universidades',
    noMatch: 'Ninguna universidad de la red se llama así.',
    empty: 'Aún no hay universidades',
    emptyHint: 'Pide a tu centro de idiomas que añada la tuya.',
  },
  contact: '¿No puedes entrar o tu dirección ya está en uso? Escribe a {{email}}.',
  contactUnknown: '¿No puedes entrar? Elige tu universidad en la pantalla de bienvenida para ver a quién escribir.',
  forgot: '¿Has olvidado tu contraseña?',
  reset: {
    title: 'Restablece tu contraseña',
    code: 'Código',
    newPassword: 'Contraseña nueva',
    submit: 'Guardar e iniciar sesión',
  },
}
