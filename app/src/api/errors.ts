import { Refusal } from '@safety/domain/common/refusal';

import { currentLanguage, i18n } from '@/lib/i18n';

/** A request that failed. `status` is 0 when the server gave no answer of its own. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

/** No answer came, so a write may or may not have been stored. */
export function isOffline(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'offline';
}

/** The same request may succeed later. */
export function isTransient(error: unknown): boolean {
  return isOffline(error) || (error instanceof ApiError && error.status >= 500);
}

/** Statuses under 500 that are no fault of the request. */
export const NOT_NOW = [401, 408, 425, 429];

/** False when the server has refused the request, and would only refuse it again. */
export function canRetry(error: unknown): boolean {
  if (!(error instanceof ApiError)) return true;
  return isTransient(error) || NOT_NOW.includes(error.status);
}

export function hasCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

function wordsOf(error: unknown): string {
  if (error instanceof ApiError) return error.message;
  if (error instanceof Refusal) return error.text[currentLanguage()];
  return i18n.t('errors:unexpected');
}

/** For showing beside the field at fault. The API begins with that field's name, for programs. */
export function reasonOf(error: unknown): string {
  const words = wordsOf(error);
  const field = error instanceof ApiError || error instanceof Refusal ? error.field : undefined;
  return field && words.startsWith(`${field}: `) ? words.slice(field.length + 2) : words;
}

/** A sentence for the user, in their language. */
export function messageOf(error: unknown): string {
  const reason = reasonOf(error);
  return reason === wordsOf(error) ? reason : i18n.t('errors:notAccepted', { reason });
}
