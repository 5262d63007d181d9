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

export function hasCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** A sentence for the user, in their language. */
export function messageOf(error: unknown): string {
  if (error instanceof ApiError) return error.message;
  if (error instanceof Refusal) return error.text[currentLanguage()];
  return i18n.t('errors:unexpected');
}
