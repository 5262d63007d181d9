// The one place that knows how the web app keeps its sign-in and preferences.
import { randomUUID } from 'node:crypto';

import { expect, type Page, request } from '@playwright/test';
import { accountApi, type Me, type Tokens } from '@safety/domain/accounts/api';
import type { Language } from '@safety/domain/common/language';

export interface Credentials {
  phone: string;
  password: string;
}

/** Signs in afresh, so that signing out in the browser leaves the test's own token working. */
export async function signedInStorage(
  serverUrl: string,
  { phone, password }: Credentials,
  orgId?: string,
) {
  const api = await request.newContext({ baseURL: serverUrl });
  const login = await api.post('/api/auth/login', { data: { login: phone, password } });
  await expect(login).toBeOK();
  const tokens: Tokens = await login.json();
  const headers = { Authorization: `Bearer ${tokens.token}` };
  const me: Me = await (await api.get(`/api${accountApi.me.path}`, { headers })).json();
  await api.dispose();

  const signInId = randomUUID();
  const onlyOrgId = me.memberships.length === 1 ? me.memberships[0]?.orgId : null;
  const localStorage = Object.entries({
    'safety.sign-in': { id: signInId, ...tokens },
    'safety\\identity': { signInId, me, orgId: orgId ?? onlyOrgId },
  }).map(([name, value]) => ({ name, value: JSON.stringify(value) }));
  return { cookies: [], origins: [{ origin: serverUrl, localStorage }] };
}

/** Reloads the page in the other language. */
export async function switchLanguage(page: Page, language: Language) {
  await page.evaluate((language) => {
    const key = 'safety\\preferences';
    const preferences = JSON.parse(localStorage.getItem(key) ?? '{}');
    localStorage.setItem(key, JSON.stringify({ ...preferences, language }));
  }, language);
  await page.reload();
}
