import type { Translation } from '../../catalogue'

export const programmeDrafts: Translation<'programmeDrafts'> = {
  pause: {
    possible: 'Natürlich kannst du eine Pause machen. Dein Konto bleibt, wie es ist, und nichts darin geht verloren.',
    tandem:
      'Du musst nichts beenden. Sag {{partners, list}} einfach, wann du voraussichtlich zurück bist, damit sich niemand Sorgen macht.',
    promise:
      'Ich pausiere deine Suche für {{languages, language, list}}, damit kein Tandem beginnt, während du weg bist. Unter „$t(navigation.home)“ kannst du sie wieder einschalten.',
    paused:
      'Deine Suche ist pausiert, es beginnt also kein Tandem, während du weg bist. Unter „$t(navigation.home)“ kannst du sie wieder einschalten.',
    closing: 'Bis dahin alles Gute!',
  },
  leaving: {
    possible: 'Danke, dass du Bescheid sagst. Du kannst jederzeit aufhören und musst das nicht begründen.',
    tandem:
      'Wenn du magst, verabschiede dich vorher von {{partners, list}}, denn mit dem Tandem endet auch der Chat. Wähle dann „$t(settings.tandems.end)“ unter „$t(navigation.me)“, „$t(settings.title)“, oder sag es mir, dann übernehme ich das.',
    promise: 'Ich stoppe deine Suche, damit kein neues Tandem beginnt.',
    idle: 'Du hast kein Tandem, und wir suchen auch keines. Du musst also nichts weiter tun.',
    account:
      'Dein Konto kannst du für später behalten oder unter „$t(settings.title)“ mit „$t(settings.deletion.title)“ endgültig entfernen.',
    closing: 'Alles Gute für dich!',
  },
  credit: {
    rule: 'Für die Anrechnung von Tandems gilt an unserer Hochschule: {{rule}}',
    record:
      'Die App zählt deine Stunden mit {{partner}} und zeigt sie im Profil deiner Tandemperson. Es zählen Anrufe in der App und Treffen, die ihr mit „$t(meetings.propose)“ vereinbart und danach beide bestätigt.',
    question: 'Beantwortet das deine Frage, oder brauchst du noch etwas von uns?',
  },
  technical: {
    sorry: 'Es tut mir leid, dass die App Probleme macht.',
    fix: {
      call: 'Prüfe für Anrufe, ob Kamera und Mikrofon in den Einstellungen deines Browsers oder Handys erlaubt sind, und schließe andere Apps, die sie nutzen. Wenn Bild oder Ton weiter fehlen, probiere ein anderes Netz, oder öffnet Tandem beide in einem aktuellen Browser. Der Chat funktioniert in der Zwischenzeit.',
      sign_in:
        'Dein Passwort kannst du unter „$t(navigation.me)“, „$t(settings.title)“ ändern. Wenn du es nicht mehr weißt, wähle beim Einloggen „$t(auth.forgot)“ und nutze deine Hochschuladresse. Bitte gib dein Passwort nie weiter, auch nicht an mich.',
      notifications:
        'Prüfe unter „$t(navigation.me)“, „$t(settings.title)“, welche Mitteilungen eingeschaltet sind. Ungelesene Nachrichten siehst du in jedem Fall im Menü, wenn du die App öffnest.',
      messages:
        'Eine Nachricht mit dem Hinweis „$t(conversation.delivery.queued)“ ist auf deinem Gerät gespeichert und wird gesendet, sobald du Verbindung hast. Probiere ein anderes Netz und starte die App neu. Bitte logge dich nicht aus, denn das löscht alles, was noch nicht gesendet ist.',
      other:
        'Prüfe deine Verbindung und starte dann die App neu oder lade die Seite neu. Bitte logge dich nicht aus, denn das löscht alles, was noch nicht gesendet ist.',
    },
    question: 'Falls das nicht hilft: Welches Gerät nutzt du, und was genau steht auf dem Bildschirm?',
  },
  privacy: {
    chat: 'Die Koordination kann weder deine Chats noch deine Vokabeln oder dein Lerntagebuch lesen. Wir sehen nur, wie oft und wann ihr Kontakt habt, und Nachrichten, die an eine Meldung angehängt sind. Anrufe zeichnet die App nie auf.',
    profile:
      'Deine Tandemperson sieht deinen Namen, deine Hochschule und dein Profil, aber nie deine E-Mail-Adresse, dein Lerntagebuch oder dieses Gespräch.',
    storage:
      'Deine Daten liegen auf dem eigenen Server des Programms. Direkten Zugriff hat nur, wer ihn betreibt. In der App gibt es weder Werbung noch Tracking.',
    deletion:
      'Deine Daten entfernst du unter „$t(navigation.me)“, „$t(settings.title)“ mit „$t(settings.deletion.title)“. Das löscht dein Profil, deine Vokabeln, dein Lerntagebuch und dieses Gespräch. Deine Chatnachrichten bleiben ohne deinen Namen bei deiner Tandemperson, und Meldungen und Blockierungen bleiben gespeichert.',
    download: 'An derselben Stelle bekommst du mit „$t(account.download.title)“ eine Kopie.',
    question: 'Möchtest du noch etwas über deine Daten wissen?',
  },
  thanks: {
    welcome: 'Sehr gern, und danke für deine Nachricht!',
    enjoy: 'Viel Spaß beim Üben auf {{language, language}} mit {{partner}}.',
    closing: 'Schreib mir gern hier, wenn du etwas brauchst.',
  },
  safety: {
    opening:
      'Danke, dass du mir das sagst. Es tut mir leid, und ich nehme es ernst. Niemand muss ein Verhalten hinnehmen, das unangenehm ist oder Angst macht, und es ist nicht deine Schuld.',
    danger:
      'Wenn du gerade in Gefahr bist, wähle zuerst den Notruf. Das ist der Notfallkontakt unserer Hochschule: {{contact}}',
    report:
      'Wenn es um eine Tandemperson geht, musst du ihr nicht antworten und sie nicht mehr treffen. In ihrem Profil beendet „$t(reports.block.action)“ sofort jeden Kontakt in der App. Mit „$t(reports.action)“ kannst du uns Nachrichten zeigen, die wir sonst nicht lesen können. Von der Meldung erfährt die Person nichts.',
    evidence:
      'Du musst dieser Person nicht antworten und sie nicht treffen. Bitte bewahre alle Nachrichten auf, die du bekommen hast.',
    question:
      'Bist du im Moment in Sicherheit? Erzähl mir nur so viel, wie du möchtest. Den nächsten Schritt entscheiden wir gemeinsam.',
    seen: 'Ich habe gesehen, dass es dringend ist, und möchte dir helfen.',
    whatHappened: 'Bist du im Moment in Sicherheit? Sag mir bitte, was du zuerst von mir brauchst.',
  },
  wellbeing: {
    opening:
      'Danke, dass du mir das sagst. Es tut mir leid, dass es gerade so schwer ist, und ich bin froh, dass du geschrieben hast. Du musst damit nicht allein bleiben.',
    counselling: 'An unserer Hochschule kannst du mit Menschen sprechen, die dafür ausgebildet sind: {{contact}}',
    danger:
      'Wenn es nicht warten kann oder Gefahr für dich oder andere besteht, wähle bitte sofort den Notruf. Das ist unser Notfallkontakt: {{contact}}',
    question:
      'Das Tandem kann so lange warten wie nötig. Gibt es eine vertraute Person, mit der du heute sprechen könntest? Ich helfe dir auch gern beim ersten Kontakt.',
  },
}
