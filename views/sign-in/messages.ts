export const messages = {
  scope: 'signIn',
  english: {
    app: 'Cameras',
    title: 'Sign in to your camera system',
    server: 'Server address',
    serverExample: 'cameras.example.com',
    username: 'Username',
    password: 'Password',
    submit: 'Sign in',
    submitting: 'Signing in…',
    sso: 'Sign in with SSO',
    ssoCancelled: 'Single sign-on was not completed.',
    empty: "Enter your server's address.",
    malformed:
      'That is not a server address. It looks like cameras.example.com.',
    insecure:
      'Use an https address. With http, your password would travel unencrypted.',
    credentials: 'Leave the username and password out of the address.',
    noUsername: 'Enter your username.',
    noPassword: 'Enter your password.',
    unreachableHint:
      'Check the address and your connection. The app may need local network access, or your company’s certificate.',
    note: 'Your location is recorded once at sign-in, for security. Your administrator issues accounts.',
  },
};
