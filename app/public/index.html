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
    <div id="old-browser" hidden>
      <h1>浏览器版本过低</h1>
      <p>这个浏览器无法运行安全巡检。请任选一种办法：</p>
      <ol>
        <li>在微信里：点右上角“…”，选“在浏览器打开”，或把微信升级到最新版。</li>
        <li>安卓手机或电脑：升级浏览器。双核浏览器请切换到“极速模式”。</li>
        <li>iPhone：在“设置 → 通用 → 软件更新”里升级到 iOS 14.5 或更高版本。</li>
        <li>向管理员索取安全巡检 App。</li>
      </ol>
      <p><strong>如有紧急隐患，请立即电话通知负责人或安全员。</strong></p>
      <p lang="en">
        This browser is too old. Use Chrome 86, Firefox 96, iOS 14.5 or later. If a hazard is
        urgent, phone your manager or safety officer now.
      </p>
    </div>
    <script src="/check-browser.js"></script>
  </body>
</html>
