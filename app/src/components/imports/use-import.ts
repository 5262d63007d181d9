import {
  importApi,
  type ImportKind,
  type ImportResult,
  XLSX_TYPE,
} from '@safety/domain/imports/api';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { upload } from '@/api/client';
import { documents } from '@/lib/documents/documents';
import type { PickedUpload } from '@/lib/documents/documents-type';
import { newId } from '@/lib/runtime/ids';
import { refreshAfterWrite } from '@/stores/refresh-after-write';

// Android has its own name for CSV.
const TABLE_TYPES = [
  XLSX_TYPE,
  'application/vnd.ms-excel',
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
];

/** The key lets a confirmation whose answer was lost be sent again, and get that answer. */
type Chosen = PickedUpload & { idempotencyKey: string };
type Step = UseMutationResult<ImportResult, Error, Chosen>;

/** An import's two steps: a dry run of the chosen file, then the real import. */
export function useImport(kind: ImportKind): {
  choose(): Promise<void>;
  preview: Step;
  confirm: Step;
} {
  const endpoint = importApi[kind];
  const preview = useMutation({
    mutationFn: ({ file }: Chosen) =>
      upload(endpoint, { fields: {}, file, query: { dryRun: true } }),
  });
  const confirm = useMutation({
    mutationFn: ({ file, idempotencyKey }: Chosen) =>
      upload(endpoint, { fields: {}, file, query: {}, idempotencyKey }),
    onSuccess: refreshAfterWrite,
  });

  async function choose(): Promise<void> {
    const picked = await documents.pickUpload(TABLE_TYPES);
    if (!picked) return;
    confirm.reset();
    preview.mutate({ ...picked, idempotencyKey: newId() });
  }

  return { choose, preview, confirm };
}
