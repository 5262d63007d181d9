/**
 * The longest start that fits, counted in UTF-16 units, which is the stricter way. It never ends
 * inside a character, nor inside a word or a reading, since half of "950" is another reading.
 */
export function startOf(line: string, most: number): string {
  if (line.length <= most) return line;
  const start = line.slice(0, most).replace(/\p{Cs}$/u, '');
  const isInsideWord = /[\w.:-]/.test(line.charAt(start.length));
  return (isInsideWord && start.replace(/[\w.:-]+$/, '')) || start;
}

export function oneLine(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function clipped(text: string, most: number): string {
  const line = oneLine(text);
  return line.length <= most ? line : `${startOf(line, most - 1).trimEnd()}…`;
}
