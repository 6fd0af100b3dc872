const page = (body: string) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Single sign-on</title>
<style>
  :root { color-scheme: light dark; font: 17px system-ui, sans-serif }
  main { max-width: 22rem; margin: 3rem auto; padding: 0 1rem }
  input, button { display: block; box-sizing: border-box; width: 100%; min-height: 44px; margin: .25rem 0 1rem; padding: 0 .5rem; font: inherit }
  [role=alert] { color: light-dark(#c62828, #ff8a80) }
</style>
<main><h1>Single sign-on</h1>${body}</main>
</html>`;

export const loginPage = (refused = false) =>
  page(`<form method="post">
  ${refused ? '<p role="alert">Wrong username or password</p>' : ''}
  <label for="username">Username</label>
  <input id="username" name="username" autocomplete="username" autocapitalize="none" required autofocus>
  <label for="password">Password</label>
  <input id="password" name="password" type="password" autocomplete="current-password" required>
  <button>Continue</button>
  <button name="cancel" value="yes" formnovalidate>Cancel</button>
</form>`);

export const errorPage = page(
  '<p role="alert">This sign-in request is not valid or has expired. Start again from the app.</p>',
);
