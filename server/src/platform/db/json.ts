declare const HOLDS: unique symbol;

/**
 * The type of a column that holds a `T` as JSON. In a row it stays the text that is stored, so
 * that seals and the journal cover its very bytes, and a damaged value fails its own row alone.
 */
export type Json<T> = string & { readonly [HOLDS]: T };

export function toJson<T>(value: T): Json<T> {
  return JSON.stringify(value) as Json<T>;
}

export function fromJson<T>(text: Json<T>): T;
export function fromJson<T>(text: Json<T> | null): T | null;
export function fromJson<T>(text: Json<T> | null): T | null {
  return text === null ? null : JSON.parse(text);
}
