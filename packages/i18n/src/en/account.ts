export const account = {
  email: {
    title: 'E-mail address',
    unconfirmed: 'Confirm your e-mail address',
    why: 'It shows your coordinator that {{email}} is yours, so you can be approved sooner.',
    whyPending: '{{email}} replaces your current address once you enter its code.',
    enter: 'Enter the code',
    notConfirmed: '{{email}} · Not confirmed',
    how: 'Enter the code from our e-mail to {{email}}.',
    hint: 'No e-mail? Look in your spam folder, or ask for a new code.',
    confirm: 'Confirm address',
    confirmed: '{{email}} is confirmed.',
    resend: 'Send a new code',
    resent: 'A new code is on its way.',
    current: 'You sign in with this address, and your e-mails go there.',
    change: 'Change address',
    changeHint: 'We send a code to the new address. Until you enter it, you keep the current one.',
    newAddress: 'New address',
    keep: 'Keep my current address',
  },
  sendCode: 'Send me a code',
  reset: {
    byMail: 'We can e-mail you a one-time code, with which you choose a new password.',
    byHand:
      'Ask your language centre for a one-time code. Whoever runs Tandem there sends it to your university address.',
    sent: 'If {{email}} has an account, a code is on its way. It works for an hour.',
  },
  claim: {
    title: 'Is this your address?',
    message:
      'Someone has signed up with {{email}} and not confirmed it. If that was you, sign in instead. If not, ask for a code: your sign-up then replaces theirs.',
  },
  privacy: {
    title: 'Your data',
    stored:
      'Tandem stores your profile, your messages and what you save, until you delete your account. Messages that you sent then stay with your partners, and reports with coordinators.',
    seen: 'Partners see your profile, but not your address. Coordinators see your profile and how active you are, but not your journal or your chats, unless a message is reported.',
    ask: 'You can download or delete your data in Settings. Questions go to {{email}}.',
  },
  download: {
    title: 'Download my data',
    hint: 'All that you have stored, as a ZIP file',
    busy: 'Downloading…',
    failed: 'Your data could not be downloaded. Check your connection and free space, and try again later.',
  },
  staff: {
    tag: 'Address not confirmed',
    hint: 'They have not entered the code that proves this address, so anyone could have signed up with it. Approving them counts as confirming it.',
    leftOut: 'Left out, because their address is not confirmed: {{names}}. You can approve each alone.',
    noneConfirmed: 'None of them has confirmed their address. You can approve each alone.',
  },
  device: {
    title: 'Notifications on this device',
    offer: 'Hear of news while Tandem is in the background.',
    turnOn: 'Turn on',
    decline: 'No, thanks',
    denied: {
      phone: 'They are off. Allow them for Tandem in your phone’s settings. News still shows in the app.',
      web: 'They are blocked. Press the icon beside the address of this page to allow them. News still shows in the app.',
    },
    granted: {
      phone: 'They are on. Your phone decides when Tandem may look for news, so they can be hours late.',
      web: 'They are on, for as long as Tandem is open in a tab or window.',
    },
  },
} as const
