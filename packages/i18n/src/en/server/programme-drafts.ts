/** Drafts about the programme and the app, and the two urgent ones. */
export const programmeDrafts = {
  pause: {
    possible: 'Of course you can take a break. Your account stays as it is, and nothing in it is lost.',
    tandem:
      'You do not need to end anything. Just tell {{partners, list}} when you expect to be back, so that your silence is not a worry.',
    promise:
      'I will pause your search for a partner in {{languages, language, list}}, so that you are not matched while you are away. You can switch it on again under “$t(navigation.home)”.',
    paused:
      'Your search for a partner is paused, so you will not be matched while you are away. You can switch it on again under “$t(navigation.home)”.',
    closing: 'All the best until then!',
  },
  leaving: {
    possible: 'Thank you for telling me. You can leave at any time, and you do not need to give a reason.',
    tandem:
      'If you like, say goodbye to {{partners, list}} first, because the chat closes when a tandem ends. Then choose “$t(settings.tandems.end)” under “$t(navigation.me)”, “$t(settings.title)”, or tell me and I will do it.',
    promise: 'I will stop your search for a partner, so that you are not matched again.',
    idle: 'You have no tandem and we are not looking for one, so there is nothing else that you have to do.',
    account:
      'You can keep your account for later, or remove it for good with “$t(settings.deletion.title)” in “$t(settings.title)”.',
    closing: 'All the best!',
  },
  credit: {
    rule: 'This is the rule on credit for tandems at our university: {{rule}}',
    record:
      'The app counts your hours with {{partner}}, and shows them on that profile. Calls in the app count, and so do meetings that you arrange with “$t(meetings.propose)” and both confirm afterwards.',
    question: 'Does that answer your question, or do you need anything else from us?',
  },
  technical: {
    sorry: 'I am sorry that the app is giving you trouble.',
    fix: {
      call: 'For calls, check that the camera and the microphone are allowed in your browser or phone settings, and close other apps that use them. If there is still no picture or sound, try another network, or both open Tandem in a recent web browser. The chat works in the meantime.',
      sign_in:
        'You can change your password under “$t(navigation.me)”, then “$t(settings.title)”. If you have forgotten it, choose “$t(auth.forgot)” when you sign in, with your university address. Please never send your password to anyone, not even to me.',
      notifications:
        'Open “$t(navigation.me)”, then “$t(settings.title)”, and check which notifications are switched on. Whatever you choose there, unread messages show on the tabs when you open the app.',
      messages:
        'A message marked “$t(conversation.delivery.queued)” is safe on your device, and goes as soon as you have a connection. Try another network, then close the app and open it again. Please do not sign out, because that deletes anything unsent.',
      other:
        'Check your connection, then close the app and open it again, or reload the page. Please do not sign out, because that deletes anything unsent.',
    },
    question: 'If that does not help, could you tell me which device you use, and what exactly the screen says?',
  },
  privacy: {
    chat: 'Coordinators cannot read your chats, your vocabulary or your journal. We see only how often and when you are in touch, and any messages that are attached to a report. The app never records a call.',
    profile:
      'A partner sees your name, your university and your profile, but never your e-mail address, your journal or this conversation.',
    storage:
      'Your data is stored on the programme’s own server, where only those who run it have direct access. The app has no advertising and no tracking.',
    deletion:
      'You can remove your data under “$t(navigation.me)”, “$t(settings.title)”, with “$t(settings.deletion.title)”. That deletes your profile, vocabulary, journal and this conversation. Your chat messages stay with your partner, without your name, and any report or block is kept.',
    download: 'In the same place, “$t(account.download.title)” gives you a copy.',
    question: 'Is there anything else that you would like to know about your data?',
  },
  thanks: {
    welcome: 'You are very welcome, and thank you for writing!',
    enjoy: 'Enjoy your {{language, language}} with {{partner}}.',
    closing: 'Write to me here whenever you need anything.',
  },
  safety: {
    opening:
      'Thank you for telling me. I am sorry, and I take this seriously. Nobody has to accept behaviour that makes them feel uncomfortable or unsafe, and it is not your fault.',
    danger:
      'If you are in danger now, call the emergency services first. This is the emergency contact at our university: {{contact}}',
    report:
      'If this is about a tandem partner, you do not have to answer or meet them again. On their profile, “$t(reports.block.action)” stops all contact in the app at once. With “$t(reports.action)” you can show us messages, which we cannot read otherwise. They are not told about the report.',
    evidence: 'You do not have to answer or meet this person. Please keep any messages that you have received.',
    question:
      'Are you safe at the moment? Tell me only as much as you want to, and we will decide the next step together.',
    seen: 'I have seen that this is urgent, and I want to help.',
    whatHappened: 'Are you safe at the moment? Please tell me what you need from me first.',
  },
  wellbeing: {
    opening:
      'Thank you for telling me. I am sorry that things are so hard at the moment, and I am glad that you wrote. You do not have to deal with this alone.',
    counselling: 'At our university you can talk to someone who is trained to help: {{contact}}',
    danger:
      'If it cannot wait, or if you or someone else might come to harm, please call the emergency services now. This is our emergency contact: {{contact}}',
    question:
      'The tandem can wait for as long as you need. Is there someone you trust who you could talk to today? I can also help you to make the first contact.',
  },
} as const
