<!doctype html>
<html lang="zh-Hant-TW">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>看台日和</title>
    $style_element
  </head>
  <body>
    <header>
      <strong>看台日和</strong>
      <a href="../en/$document" lang="en">English</a>
    </header>
    <main>$content</main>
    <nav>
      <a href="terms">使用條款</a>
      <a href="privacy">隱私權政策</a>
      <a href="account-deletion">刪除帳號</a>
    </nav>
  </body>
</html>
