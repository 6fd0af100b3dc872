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
    saveMobileData: 'Save mobile data',
    saveMobileDataNote:
      'On mobile data the grid shows a still every 5 seconds. Open a camera to watch its video.',
    layout: 'Default layout',
    layoutNote:
      'The number of tiles after you sign in, until you choose another in Live.',
    account: 'Signed in as',
    signOut: 'Sign out',
    support: 'Support',
    supportNote:
      'For help with your account or a technical problem, contact your organization’s administrator.',
  },
};
