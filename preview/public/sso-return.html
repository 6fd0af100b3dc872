<!doctype html>
<html lang="en">
  <title>Signing in…</title>
  <script>
    opener.postMessage(location.href, location.origin);
  </script>
</html>
