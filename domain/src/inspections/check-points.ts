// "1." "2、" "(3)" "④" "五、" "a)" and bullets. "1.5 m" and "-5 °C" are not numbering.
const NUMBERING =
  /^(?:(?:\d{1,3}|[一二三四五六七八九十]{1,3})\s*(?:[、)）\t]|[.．](?!\d))|[(（](?:\d{1,3}|[一二三四五六七八九十]{1,3})[)）]|[a-z][.)]\s|[①-⑳•·●○■□☐▪◆]|[-*–]\s)\s*/i;

/** Check points from text pasted a line each, without the numbering that the app adds itself. */
export function checkPointsFrom(pasted: string): string[] {
  return pasted
    .split(/[\r\n\u2028\u2029]+/)
    .map((line) => line.trim().replace(NUMBERING, '').replace(/\s+/g, ' '))
    .filter(Boolean);
}

/** The reverse. Numbers show where each point begins once long ones wrap. */
export function checkPointsAsText(points: readonly string[]): string {
  return points.map((point, index) => `${index + 1}. ${point}`).join('\n');
}
