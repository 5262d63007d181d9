<!doctype html>
<html lang="zh-Hans">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>安全巡检 Workplace Safety</title>
    <link rel="stylesheet" href="/page.css" />
  </head>
  <body>
    <noscript>请启用 JavaScript。This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
