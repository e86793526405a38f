<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>Homestand</title>
    $style_element
  </head>
  <body>
    <header>
      <strong>Homestand</strong>
      <a href="../zh/$document" lang="zh-Hant-TW">繁體中文</a>
    </header>
    <main>$content</main>
    <nav>
      <a href="terms">Terms of Use</a>
      <a href="privacy">Privacy Policy</a>
      <a href="account-deletion">Delete your account</a>
    </nav>
  </body>
</html>
