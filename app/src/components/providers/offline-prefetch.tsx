import { emergencyApi } from '@safety/domain/emergency/api';
import { hazardApi } from '@safety/domain/hazards/api';
import type { Hazard } from '@safety/domain/hazards/views';
import { taskApi } from '@safety/domain/inspections/api';
import { type ReactNode, useEffect } from 'react';

import { useOpenHazards } from '@/components/inspections/use-open-hazards';
import { useApi, useApiList } from '@/hooks/use-api';
import { prefetchThumbnails } from '@/hooks/use-evidence-file';
import { useMe } from '@/hooks/use-membership';
import { useStructure } from '@/hooks/use-structure';
import { fileStore } from '@/lib/evidence/file-store';
import { log } from '@/lib/runtime/logging';
import { currentScope } from '@/stores/outbox';
import { selectScope, useSession } from '@/stores/session';

/** Fetched again only for a newer version or for files to come, not whenever anything changes. */
function Detail({ hazard, listedAt }: { hazard: Hazard; listedAt: number }): null {
  const { id, version, thumbnailUrl } = hazard;
  const { data, refetch } = useApi(hazardApi.get, { params: { id }, enabled: false });
  const behind = !data || data.version < version || data.evidencePending > 0;
  useEffect(() => {
    if (behind) void refetch({ cancelRefetch: false });
  }, [behind, listedAt, refetch]);
  useEffect(() => {
    if (!data) return undefined;
    const leaving = new AbortController();
    const files = [
      ...(thumbnailUrl ? [{ url: thumbnailUrl }] : []),
      ...[data, ...data.rectifications].flatMap(({ media }) => media),
    ];
    // What is missed is tried again when the list next loads.
    prefetchThumbnails(currentScope(), files, leaving.signal).catch(() => undefined);
    return () => leaving.abort();
  }, [data, thumbnailUrl, listedAt]);
  return null;
}

/** So that a round links a hazard that is already open, rather than report it a second time. */
function OpenHazards(round: { templateId: string }): null {
  useOpenHazards(round);
  return null;
}

/** Keeps in the cache what a person needs with no signal, whether or not they have opened it. */
export function OfflinePrefetch(): ReactNode {
  const me = useMe();
  const scope = useSession(selectScope);
  useEffect(
    () => () => {
      // The next person at this device has no right to these pictures.
      if (currentScope() === scope) return;
      fileStore.dropCopies().catch(() => log.warn('Copies of evidence could not be removed'));
    },
    [scope],
  );
  useStructure();
  useApi(emergencyApi.get);
  const { items = [], templates = [] } = useApi(taskApi.agenda).data ?? {};
  useApiList(hazardApi.list, { query: {} });
  useApiList(hazardApi.list, { query: { mine: true } });
  const waiting = useApiList(hazardApi.list, { query: { waiting: true } });
  const walked = new Set([
    ...items.filter(({ run }) => !run).map(({ templateId }) => templateId),
    ...templates.map(({ id }) => id),
  ]);
  return [
    ...waiting.items
      .filter(({ assigneeId }) => assigneeId === me.id)
      .map((hazard) => <Detail key={hazard.id} hazard={hazard} listedAt={waiting.dataUpdatedAt} />),
    ...[...walked].map((id) => <OpenHazards key={id} templateId={id} />),
  ];
}
