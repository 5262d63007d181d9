// Shows a plain page to a browser older than those in browsers.json. It must stay ES5.
if (
  // Chrome 86
  !Element.prototype.replaceChildren ||
  // iOS 14.5
  !window.WeakRef ||
  // Firefox 96
  !CSS.supports('color-scheme', 'dark')
) {
  document.body.removeChild(document.getElementById('root'));
  document.getElementById('old-browser').removeAttribute('hidden');
}
