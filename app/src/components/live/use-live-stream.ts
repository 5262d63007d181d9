import { LINK_LIFETIME, videoApi } from '@safety/domain/devices/video/api';
import { needsAPerson } from '@safety/domain/devices/video/refusals';
import { type ComponentType, useEffect, useState } from 'react';

import { call } from '@/api/client';
import { ApiError } from '@/api/errors';
import { useSession } from '@/stores/session';

import { loadStreamView } from './load-stream-view';
import type { StreamViewProps } from './stream-view';
import type { Health } from './watchdog';

const RENEW_EVERY_MS = LINK_LIFETIME / 5;
const PAUSES_MS = [500, 2000, 3000, 5000];

interface StreamState {
  /** Each attempt gets a new player, even when its link is the same. */
  video?: { attempt: number; View: ComponentType<StreamViewProps>; props: StreamViewProps };
  health: Health;
  /** Why there is no picture. It stays through automatic attempts, until video moves again. */
  failure?: { error?: unknown };
}

const STARTING: StreamState = { health: 'starting' };

function isFinal(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 404 || needsAPerson(error.code));
}

/** Plays a camera for as long as it is mounted, renewing its link and reconnecting by itself. */
export function useLiveStream(id: string): StreamState & { retry: () => void } {
  const server = useSession((session) => session.server);
  const [state, setState] = useState(STARTING);
  const [retries, setRetries] = useState(0);

  useEffect(() => {
    const leaving = new AbortController();
    const { signal } = leaving;
    let pause: ReturnType<typeof setTimeout> | undefined;
    let renewal: ReturnType<typeof setInterval> | undefined;
    let failures = 0;
    let attempts = 0;

    function fail(error?: unknown): void {
      clearInterval(renewal);
      if (signal.aborted) return;
      setState({ health: 'lost', failure: { error } });
      const wait = PAUSES_MS[Math.min(failures++, PAUSES_MS.length - 1)];
      if (!isFinal(error)) pause = setTimeout(() => void connect().catch(fail), wait);
    }

    async function connect(): Promise<void> {
      const [{ streamUrl }, View] = await Promise.all([
        call(videoApi.watch, { params: { id }, body: {}, signal }),
        loadStreamView(),
      ]);
      if (signal.aborted) return;
      // A failed renewal is ignored: the next one may succeed, and otherwise the stream shows as
      // lost.
      const renew = (): void =>
        void call(videoApi.renew, { body: { streamUrl }, signal }).catch(() => undefined);
      renewal = setInterval(renew, RENEW_EVERY_MS);

      let known: Health = 'starting';
      function onHealth(health: Health): void {
        if (health === known || known === 'lost') return;
        known = health;
        if (health === 'lost') return fail();
        failures = 0;
        setState({ video, health });
      }
      const video = { attempt: attempts++, View, props: { uri: server + streamUrl, onHealth } };
      setState((was) => ({ ...was, video }));
    }

    connect().catch(fail);
    return () => {
      leaving.abort();
      clearTimeout(pause);
      clearInterval(renewal);
    };
  }, [id, server, retries]);

  function retry(): void {
    setState(STARTING);
    setRetries(retries + 1);
  }
  return { ...state, retry };
}
