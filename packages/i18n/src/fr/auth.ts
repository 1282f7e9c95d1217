import type { Translation } from '../catalogue'

export const auth: Translation<'auth'> = {
  signIn: 'Se connecter',
  createAccount: 'Créer un compte',
  email: 'E-mail universitaire',
  password: 'Mot de passe',
  passwordHint: 'Au moins {{count}} caractères.',
  expired: 'Votre session a expiré. Reconnectez-vous : les envois en attente partiront alors.',
  welcome: {
    title: 'Partagez votre langue. Apprenez la sienne.',
    pitch: 'Votre université vous trouve un binôme qui parle la langue que vous voulez apprendre.',
    choose: 'Choisir votre université',
    chooseFirst: 'Choisissez d’abord votre université.',
    search: 'Rechercher une université',
    noMatch: 'Aucune université partenaire ne porte ce nom.',
    empty: 'Aucune université pour l’instant',
    emptyHint: 'Demandez à votre centre de langues d’ajouter la vôtre.',
  },
  contact: 'Connexion impossible, ou adresse déjà utilisée ? Écrivez à {{email}}.',
  contactUnknown:
    'Connexion impossible ? Choisissez votre université sur l’écran de bienvenue pour savoir à qui écrire.',
  forgot: 'Mot de passe oublié ?',
  reset: {
    title: 'Nouveau mot de passe',
    code: 'Code',
    newPassword: 'Nouveau mot de passe',
    submit: 'Valider et se connecter',
  },
}
