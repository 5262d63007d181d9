/** What it means for words to match, for the server's search and the app's highlights alike. */

const LATIN_WORD = /\p{Script=Latin}+/gu;

/** Folds case and full-width forms, for stored text and queries alike. */
export function foldForSearch(text: string): string {
  return text.normalize('NFKC').toLowerCase();
}

/** The words of a query, all of which must match. */
export function searchWords(query: string | undefined): string[] {
  return foldForSearch(query ?? '')
    .split(/\s+/)
    .filter(Boolean);
}

/**
 * Text as it is stored for searching, with a space before each Latin word. A query word matches
 * when its own searchable form is a substring: Chinese and digits anywhere, English by prefix.
 */
export function searchable(text: string): string {
  return foldForSearch(text).replace(LATIN_WORD, ' $&');
}

export interface Stretch {
  text: string;
  matches: boolean;
}

/** Cuts a text into the stretches that a query's words match, and those between them. */
export function splitByMatches(text: string, query: string | undefined): Stretch[] {
  const characters = Array.from(text);
  const pieces = characters.map(foldForSearch);
  const folded = pieces.join('');
  // Folding can change a length, as ㎡ to m2, so each place remembers its character.
  const origins = pieces.flatMap((piece, index) => Array<number>(piece.length).fill(index));
  const matched = new Set<number>();
  for (const word of searchWords(query)) {
    const pattern = searchable(word);
    for (let at = folded.indexOf(word); at >= 0; at = folded.indexOf(word, at + 1)) {
      const withPrevious = folded.slice(Math.max(at - 1, 0), at + word.length);
      if (!searchable(withPrevious).endsWith(pattern)) continue;
      for (const index of origins.slice(at, at + word.length)) matched.add(index);
    }
  }
  const stretches: Stretch[] = [];
  characters.forEach((character, index) => {
    const [last, matches] = [stretches.at(-1), matched.has(index)];
    if (last?.matches === matches) last.text += character;
    else stretches.push({ text: character, matches });
  });
  return stretches;
}
