export const messages = {
  scope: 'settings',
  english: {
    title: 'Settings',
    usage: 'Data usage',
    today: 'Today',
    month: 'This month',
    about: 'about {size}',
    usageNote:
      'Video is worked out from what was played. Stills and downloads are exact.',
    reset: 'Reset data usage',
    resetTitle: 'Reset data usage?',
    resetNote: 'The figures for today and this month go back to zero.',
    confirmReset: 'Reset',
    saveMobileData: 'Save mobile data',
    saveMobileDataNote:
      'On mobile data the grid shows a still every 5 seconds. Open a camera to watch its video.',
    layout: 'Default layout',
    layoutNote:
      'The number of tiles after you sign in, until you choose another in Live.',
    account: 'Signed in as',
    signOut: 'Sign out',
    version: 'Version',
    server: 'Server',
    shareLog: 'Share log',
    logNote:
      'The log lists recent faults, with this device’s model and system. It holds no password, location or picture.',
    logSubject: 'Camera app log',
    logHeading: 'Version: {version}\nServer: {server}\nDevice: {device}',
    notShared: 'The log could not be shared.',
    support: 'Support',
    supportNote:
      'For help with your account or a technical problem, contact your organization’s administrator.',
  },
};
