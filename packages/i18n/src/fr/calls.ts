import type { Translation } from '../catalogue'

export const calls: Translation<'calls'> = {
  title: 'Appel vidéo',
  call: 'Appeler',
  callName: 'Appeler {{name}}',
  again: 'Rappeler',
  accept: 'Accepter',
  decline: 'Refuser',
  hangUp: 'Raccrocher',
  mute: 'Couper le micro',
  unmute: 'Activer le micro',
  stopCamera: 'Couper la vidéo',
  startCamera: 'Activer la vidéo',
  minimise: 'Utiliser l’application pendant l’appel',
  backTo: 'Revenir à l’appel avec {{name}}',
  openChat: 'Ouvrir le chat',
  opening: 'Démarrage de la caméra…',
  incoming: 'vous appelle',
  ringing: 'Appel en cours…',
  connecting: 'Connexion…',
  notMade: 'L’appel n’a pas abouti',
  ownPicture: 'Votre image',
  partnerPicture: 'Image de votre binôme',
  partnerMuted: 'Micro coupé',
  partnerUnseen: 'Caméra coupée',
  partnerSwitched: {
    microphone: { on: '{{name}} a réactivé son micro', off: '{{name}} a coupé son micro' },
    camera: { on: '{{name}} a activé sa caméra', off: '{{name}} a coupé sa caméra' },
  },
  endedBecause: { lost: 'La connexion a été perdue.', tandem_ended: 'Ce tandem est terminé.' },
  noMedia: {
    title: 'Ni l’image ni le son ne passent',
    stand_in:
      'L’application mobile ne peut pas les transmettre. Pour vous voir et vous entendre, ouvrez Tandem dans un navigateur, de part et d’autre.',
    absent:
      'Un réseau entre vous bloque peut-être les appels. Nous continuons d’essayer. Vous pouvez changer de réseau ou passer par le chat.',
  },
  denied: {
    title: 'La caméra ou le micro est bloqué',
    phone:
      'Un appel nécessite les deux. Autorisez-les pour Tandem dans les réglages, puis réessayez. Le chat fonctionne sans eux.',
    web: 'Un appel nécessite les deux. Appuyez sur l’icône à côté de l’adresse de cette page, autorisez la caméra et le micro, puis réessayez. Le chat fonctionne sans eux.',
    settings: 'Ouvrir les réglages',
  },
  no_device: {
    title: 'Aucun micro détecté',
    message: 'Branchez-en un ou fermez l’application qui l’utilise, puis réessayez. Le chat fonctionne sans micro.',
  },
  unsupported: {
    title: 'Les appels ne fonctionnent pas ici',
    message: 'Il faut un navigateur récent et une adresse commençant par https. Le chat reste disponible.',
  },
  offline: {
    title: 'Vous êtes hors ligne',
    message: 'Un appel nécessite une connexion. Vos messages partiront dès son retour.',
  },
  recent: 'Appels',
  seconds: '{{count}} s',
  minutes: '{{count}} min',
  record: {
    lasted: 'Appel de {{duration}}',
    missed: { incoming: 'Appel manqué', outgoing: 'Pas de réponse' },
    declined: 'Appel refusé',
    ended: 'Appel terminé',
    underWay: 'Appel en cours',
    incoming: '{{when}} · Appel entrant',
    outgoing: '{{when}} · Appel sortant',
  },
}
