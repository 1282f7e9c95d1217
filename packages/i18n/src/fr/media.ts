import type { Translation } from '../catalogue'

export const media: Translation<'media'> = {
  menu: 'Ajouter au chat',
  kind: {
    voice: 'Message vocal',
    photo: 'Photo',
  },
  captioned: '{{label}} : {{caption}}',
  sending: 'Envoi en cours',
  sendAgain: 'Renvoyer',
  notLoaded: 'Chargement impossible. Touchez pour réessayer.',
  gone: {
    voice: 'Ce message vocal n’est plus disponible.',
    photo: 'Cette photo n’est plus disponible.',
  },
  toolsMissing:
    'Cette partie de l’application n’a pas pu être chargée. Vérifiez votre connexion, puis rechargez la page.',
  denied: {
    microphone: 'Le micro est bloqué',
    camera: 'L’appareil photo est bloqué',
    web: 'Autorisez-le dans les réglages du site, à côté de la barre d’adresse, puis réessayez.',
    phone: 'Autorisez-le pour Tandem dans les réglages du téléphone, puis réessayez.',
  },
  voice: {
    waiting: 'En attente du micro…',
    recording: 'Enregistrement',
    stop: 'Arrêter l’enregistrement',
    draft: 'Votre enregistrement, pas encore envoyé',
    discard: 'Supprimer l’enregistrement',
    discardTitle: 'Supprimer cet enregistrement ?',
    unavailable:
      'Aucun micro n’a pu être activé. Vérifiez qu’il est branché et qu’aucune autre application ne l’utilise.',
    notSaved: 'L’enregistrement n’a pas pu être conservé. Vérifiez l’espace libre sur cet appareil, puis recommencez.',
    inCall: 'Vous pourrez enregistrer un message vocal après l’appel.',
    play: 'Écouter le message vocal',
    pause: 'Pause',
    slow: 'Lecture ralentie',
    position: 'Position',
    positionOf: '{{position}} sur {{length}}',
    unplayable: 'Cet appareil n’a pas pu lire ce message vocal.',
  },
  photo: {
    title: 'Envoyer une photo',
    library: 'Choisir une photo',
    camera: 'Prendre une photo',
    caption: 'Légende (facultatif)',
    privacy: 'Les données de localisation sont retirées de chaque photo.',
    unreadable: 'Ce fichier n’a pas pu être ouvert comme photo. Choisissez-en un autre, par exemple un JPEG ou un PNG.',
    open: 'Ouvrir la photo',
    zoomIn: 'Agrandir',
    zoomOut: 'Réduire',
  },
}
