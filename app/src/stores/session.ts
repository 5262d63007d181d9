import { accountApi, type Me, type Membership, type Tokens } from '@safety/domain/accounts/api';
import { SECOND } from '@safety/domain/common/time';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { create } from 'zustand';

import { call, identifyCallerWith } from '@/api/client';
import { keepSignIn, readSignIn } from '@/api/sign-in';
import { exchange, withRetries } from '@/api/transport';
import { newId } from '@/lib/runtime/ids';
import { log } from '@/lib/runtime/logging';
import { readJson, storage, writeJson } from '@/lib/storage';

interface Identity {
  signInId: string | null;
  me: Me | null;
  /** Null while a signed-in person has yet to choose an organisation. */
  orgId: string | null;
}

interface Session extends Identity {
  status: 'loading' | 'signed-out' | 'signed-in';
  /** With no trailing slash. Empty on a phone that has not been told one. */
  server: string;
  /** The server ended the last sign-in, rather than the person. */
  expired: boolean;
}

const SERVER_KEY = 'server';
const IDENTITY_KEY = 'identity';
const NOBODY: Identity = { signInId: null, me: null, orgId: null };

function defaultServer(): string {
  const configured: unknown = Constants.expoConfig?.extra?.serverUrl;
  if (typeof configured === 'string' && configured) return configured;
  return Platform.OS === 'web' ? window.location.origin : '';
}

export const useSession = create<Session>(() => ({
  ...NOBODY,
  status: 'loading',
  server: storage.getString(SERVER_KEY) ?? defaultServer(),
  expired: false,
}));

export function selectMembership({ me, orgId }: Session): Membership | null {
  return me?.memberships.find((membership) => membership.orgId === orgId) ?? null;
}

/** Names the server, person and organisation that stored data belongs to. */
export function selectScope({ server, me, orgId }: Session): string {
  return [server, me?.id, orgId].join('|');
}

function remember(change: Partial<Identity>): void {
  useSession.setState(change);
  const { signInId, me, orgId } = useSession.getState();
  writeJson(IDENTITY_KEY, { signInId, me, orgId });
}

/** Reads the stored sign-in without the network, so an offline start stays signed in. */
export async function restoreSession(): Promise<void> {
  const signIn = await readSignIn().catch(() => {
    log.warn('The stored sign-in could not be read');
    return null;
  });
  if (signIn && signIn.id === useSession.getState().signInId) return;
  const identity = readJson<Identity>(IDENTITY_KEY);
  useSession.setState({
    server: storage.getString(SERVER_KEY) ?? defaultServer(),
    ...(signIn && identity?.signInId === signIn.id
      ? { ...identity, status: 'signed-in' }
      : { ...NOBODY, status: 'signed-out' }),
  });
}

/** Only while signed out: tokens must never reach a server that did not issue them. */
export function setServer(server: string): void {
  if (useSession.getState().status === 'signed-in') return;
  storage.set(SERVER_KEY, server);
  useSession.setState({ server });
}

/** Finishes a sign-in, a redeemed code or the first set-up. */
export async function beginSession(tokens: Tokens): Promise<void> {
  const { method, path } = accountApi.me;
  const headers = { Authorization: `Bearer ${tokens.token}` };
  const { server } = useSession.getState();
  const me: Me = (await withRetries(() => exchange(server, { method, path, headers }))).data;
  const [first, ...others] = me.memberships;
  const identity = { signInId: newId(), me, orgId: first && !others.length ? first.orgId : null };
  // Other browser tabs read the identity as soon as they see the vault change.
  writeJson(IDENTITY_KEY, identity);
  await keepSignIn({ id: identity.signInId, ...tokens });
  useSession.setState({ ...identity, status: 'signed-in', expired: false });
}

export async function refreshMe(): Promise<Me> {
  const { signInId } = useSession.getState();
  const me = await call(accountApi.me);
  const now = useSession.getState();
  if (now.signInId === signInId && JSON.stringify(now.me) !== JSON.stringify(me)) {
    remember({ me, orgId: selectMembership({ ...now, me })?.orgId ?? null });
  }
  return me;
}

export function chooseOrganisation(orgId: string): void {
  remember({ orgId });
}

export async function joinOrganisation(code: string): Promise<void> {
  const { orgId } = await call(accountApi.join, { body: { code } });
  await refreshMe();
  chooseOrganisation(orgId);
}

async function endSession(expired: boolean): Promise<void> {
  storage.remove(IDENTITY_KEY);
  useSession.setState({ ...NOBODY, status: 'signed-out', expired });
  await keepSignIn(null);
}

/** Signing out must work offline on a shared phone, so it waits only briefly for the server. */
export async function signOut(): Promise<void> {
  const patience = new AbortController();
  const timer = setTimeout(() => patience.abort(), 2 * SECOND);
  await call(accountApi.signOut, { signal: patience.signal }).catch(() =>
    log.warn('Signed out on this device only'),
  );
  clearTimeout(timer);
  await endSession(false);
}

identifyCallerWith(() => {
  const { server, signInId, orgId } = useSession.getState();
  return {
    server,
    signInId,
    orgId,
    onSignInEnded: async () => {
      if (useSession.getState().signInId === signInId) await endSession(true);
    },
    onMembershipLost: () => {
      const { me, ...now } = useSession.getState();
      if (!me || now.signInId !== signInId) return;
      remember({
        me: { ...me, memberships: me.memberships.filter((kept) => kept.orgId !== orgId) },
        orgId: now.orgId === orgId ? null : now.orgId,
      });
    },
  };
});
