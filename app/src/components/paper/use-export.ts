import {
  type ExportJob,
  type ExportKind,
  type ExportRequest,
  paperApi,
} from '@safety/domain/audit/paper-api';
import { SECOND } from '@safety/domain/common/time';
import { useEffect, useRef, useState } from 'react';

import { call } from '@/api/client';
import { saveFile } from '@/api/save-file';
import { showFailure } from '@/components/common/show-failure';
import { toast } from '@/components/ui/toast';

const POLL_EVERY = SECOND / 2;

export interface Exporting {
  /** The export that is under way. */
  current: { kind: ExportKind; progress: ExportJob['progress'] } | null;
  start: (request: ExportRequest) => void;
}

/**
 * Requests an export, polls its progress, and saves the file. Leaving the screen stops the polling.
 */
export function useExport(): Exporting {
  const [current, setCurrent] = useState<Exporting['current']>(null);
  const waiting = useRef<AbortController | null>(null);
  useEffect(() => () => waiting.current?.abort(), []);

  async function fetchFile(body: ExportRequest, signal: AbortSignal): Promise<void> {
    let job = await call(paperApi.start, { body, signal });
    const params = { id: job.id };
    while (job.state === 'working') {
      await new Promise((resume) => setTimeout(resume, POLL_EVERY));
      job = await call(paperApi.get, { params, signal });
      setCurrent({ kind: body.kind, progress: job.progress });
    }
    if (job.failure) {
      toast.error(job.failure);
      return;
    }
    await saveFile(paperApi.file, { name: job.name, params, signal });
  }

  function start(request: ExportRequest): void {
    waiting.current = new AbortController();
    const { signal } = waiting.current;
    setCurrent({ kind: request.kind, progress: null });
    void fetchFile(request, signal)
      .catch((error: unknown) => (signal.aborted ? undefined : showFailure(error)))
      .finally(() => setCurrent(null));
  }

  return { current, start };
}
