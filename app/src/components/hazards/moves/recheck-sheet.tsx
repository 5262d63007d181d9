import { hazardApi } from '@safety/domain/hazards/api';
import { RECHECK_NAME } from '@safety/domain/hazards/follow-up';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { photos, PhotosField } from '@/components/evidence/photos-field';
import { TextField } from '@/components/ui/text-field';
import { useProgress } from '@/hooks/use-queued';
import { useZodForm } from '@/hooks/use-zod-form';
import { newId } from '@/lib/runtime/ids';
import { submit } from '@/services/outbox.service';

import { type MoveProps, MoveSheet } from './move-sheet';

const check = hazardApi.recheck.body.pick({ note: true }).extend({ media: photos });

export function RecheckSheet(props: MoveProps): ReactNode {
  const { t } = useTranslation();
  const { hazard } = props;
  const [id] = useState(newId);
  const progress = useProgress(id) ?? 0;
  const form = useZodForm(check, { banner: true, defaultValues: { media: [], note: '' } });

  // It is done on the plant floor, so it goes through the Outbox and names no version.
  async function send({ media, note }: z.output<typeof check>): Promise<'queued' | 'sent'> {
    const { queued } = await submit(hazardApi.recheck, {
      id,
      kind: 'recheck',
      kindName: RECHECK_NAME,
      title: `${hazard.number} ${hazard.title}`,
      params: { id: hazard.id },
      body: { note },
      media,
      showAt: `/hazards/${hazard.id}`,
    });
    return queued ? 'queued' : 'sent';
  }

  return (
    <MoveSheet
      {...props}
      move="recheck"
      variant="positive"
      form={form}
      progress={progress}
      submitLabel={t('common:submit')}
      send={({ body }) => send(body)}
    >
      <PhotosField control={form.control} name="media" label={t('hazards:move.recheck.photos')} />
      <TextField
        optional
        multiline
        control={form.control}
        name="note"
        label={t('hazards:move.recheck.note')}
      />
    </MoveSheet>
  );
}
