// These run in the page, so each stands alone. They look at the top dialog, if one is open.

/** Names each control that is smaller than 48 points either way, or than 24 in a desk's table. */
export function smallTargets() {
  const roles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'option'];
  const controls = ['a', 'button', 'input', 'textarea', ...roles.map((role) => `[role=${role}]`)];
  const top = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  return [...top.querySelectorAll(controls.join())].flatMap((control) => {
    if (!control.checkVisibility() || control.closest('[aria-hidden=true]')) return [];
    const box = control.getBoundingClientRect();
    const [width, height] = [Math.round(box.width), Math.round(box.height)];
    const name = control.ariaLabel ?? control.textContent;
    const least = control.closest('[role=grid]') ? 24 : 48;
    return Math.min(width, height) < least ? [`"${name}" is only ${width} × ${height}`] : [];
  });
}

/** Names each text that cannot be read whole. One that ends in an ellipsis is meant to. */
export function brokenTexts() {
  const SLACK = 2;
  const range = document.createRange();

  function splitsAWord(text: Text) {
    return [...text.data.matchAll(/(?<=^|\s)[a-z]{2,}(?=[\s.,:?]|$)/gi)].some((word) => {
      range.setStart(text, word.index);
      range.setEnd(text, word.index + word[0].length);
      return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
    });
  }

  function spills(element: Element) {
    const box = element.getBoundingClientRect();
    let [across, down, floats] = [true, true, false];
    for (let frame: Element | null = element; frame; frame = frame.parentElement) {
      const { display, overflowX, overflowY, position } = getComputedStyle(frame);
      across &&= overflowX !== 'auto';
      down &&= overflowY !== 'auto';
      const { left, right, top, bottom } = frame.getBoundingClientRect();
      const outside =
        (across && (box.left < left - SLACK || box.right > right + SLACK)) ||
        (down && (box.top < top - SLACK || box.bottom > bottom + SLACK));
      if (outside && display !== 'contents' && (!floats || overflowX !== 'visible')) return true;
      if (position === 'fixed') break;
      floats ||= position === 'absolute';
    }
    return false;
  }

  function faultOf(text: Text) {
    const element = text.parentElement!;
    if (!element.checkVisibility() || element.closest('[aria-hidden=true], svg')) return null;
    const { width, height } = element.getBoundingClientRect();
    const size = parseFloat(getComputedStyle(element).fontSize);
    if (text.data.trim().length > 3 && width < size * (height > 2 * size ? 3 : 1)) {
      return 'is squeezed';
    }
    if (spills(element)) return 'spills out of its frame';
    return splitsAWord(text) ? 'breaks inside a word' : null;
  }

  const top = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const walker = document.createTreeWalker(top, NodeFilter.SHOW_TEXT);
  const found = new Set<string>();
  while (walker.nextNode()) {
    const text = walker.currentNode as Text;
    const fault = faultOf(text);
    if (fault) found.add(`"${text.data.slice(0, 40)}" ${fault}`);
  }
  return [...found];
}
