import { searchable, searchWords } from '@safety/domain/audit/matching';

export { foldForSearch, searchable, searchWords } from '@safety/domain/audit/matching';

const RUN = /(\p{Script=Latin}+)|[^\s\p{Script=Latin}]+/gu;
const LONGEST_PREFIX = 10;
const MOST_QUERY_TERMS = 32;

/** What must each be a substring of a searchable text. */
export function searchPatterns(query: string | undefined): string[] {
  return [...new Set(searchWords(query))].map(searchable);
}

/**
 * A piece of text or a tag in the index: its FNV-1a hash, seeded by the organisation. Numbers are
 * small and need no escaping. A collision only adds a candidate, which the recheck drops.
 */
export type Term = number;

function extend(hash: number, code: number): number {
  return Math.imul(hash ^ code, 0x01000193);
}

function hashOf(text: string, seed = 0x811c9dc5): number {
  let hash = seed;
  for (let at = 0; at < text.length; at++) hash = extend(hash, text.charCodeAt(at));
  return hash;
}

const isDigit = (code: number | undefined): code is number =>
  code !== undefined && code >= 0x30 && code <= 0x39;

/** With `everyPiece`, all that a query could ask for. Without, the fewest that pin the text down. */
function termsIn(orgId: string, text: string, everyPiece: boolean): Term[] {
  const seed = hashOf(orgId);
  const hashes = new Set<number>();
  for (const [run, latin] of text.matchAll(RUN)) {
    const codes = Array.from(run, (character) => character.codePointAt(0) ?? 0);
    if (latin) {
      const prefix = codes.slice(0, LONGEST_PREFIX).reduce((shorter, code) => {
        const hash = extend(shorter, code);
        if (everyPiece) hashes.add(hash);
        return hash;
      }, seed);
      hashes.add(prefix);
      continue;
    }
    codes.forEach((code, at) => {
      const [second, third] = [codes[at + 1], codes[at + 2]];
      const single = extend(seed, code);
      if (everyPiece || codes.length === 1) hashes.add(single);
      if (second === undefined) return;
      const pair = extend(single, second);
      hashes.add(pair);
      // There are only a hundred pairs of digits, too few to tell numbers apart.
      if (isDigit(code) && isDigit(second) && isDigit(third)) hashes.add(extend(pair, third));
    });
  }
  return Array.from(hashes, (hash) => hash >>> 1);
}

/** What to index for a searchable text: Latin prefixes, and other characters singly and in pairs. */
export function textTerms(orgId: string, text: string): Term[] {
  return termsIn(orgId, text, true);
}

/** Terms that every text matching these patterns has. */
export function patternTerms(orgId: string, patterns: readonly string[]): Term[] {
  return termsIn(orgId, patterns.join(' '), false).slice(0, MOST_QUERY_TERMS);
}

/** A term for an exact value, such as an id, so that filters narrow the index as words do. */
export function tagTerm(orgId: string, tag: string): Term {
  return hashOf(tag, hashOf(orgId)) >>> 1;
}
