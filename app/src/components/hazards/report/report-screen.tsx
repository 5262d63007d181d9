import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { hasCode } from '@/api/errors';
import { Screen } from '@/components/common/screen';
import { useLeaveGuard } from '@/components/common/use-leave-guard';
import { PhotosField } from '@/components/evidence/photos-field';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { useDraftFiles } from '@/hooks/use-draft-files';
import { useZodForm } from '@/hooks/use-zod-form';
import { firstPosition } from '@/lib/evidence/capture';
import { newId } from '@/lib/ids';
import { sendReport } from '@/services/hazard-sending.service';

import { SendingFooter } from '../sending-footer';
import { PlaceFields } from './place-fields';
import { ProblemFields } from './problem-fields';
import { EMPTY_REPORT, reportForm } from './report-form';

export function ReportScreen(): ReactNode {
  const { t } = useTranslation();
  // One id for every try, so a report whose answer was lost is not filed twice.
  const [id] = useState(newId);
  const [progress, setProgress] = useState(0);
  const form = useZodForm(reportForm, { defaultValues: EMPTY_REPORT, banner: true });
  const { isDirty, errors } = form.formState;
  const saved = useLeaveGuard(isDirty);
  useDraftFiles(() => form.getValues('media'));

  async function send({ attachGps, ...report }: z.output<typeof reportForm>): Promise<void> {
    const place = report.areaId ? { area: null, departmentId: null } : null;
    const position = attachGps ? firstPosition(report.media) : null;
    try {
      const { number } = await sendReport({ ...report, ...place, ...position, id }, setProgress);
      toast.success(t('hazards:report.sent', { number }));
    } catch (error) {
      if (!hasCode(error, 'id_reused')) throw error;
      toast.info(t('hazards:report.sentBefore'));
    }
    saved();
    router.replace(`/hazards/${id}`);
  }

  return (
    <Screen
      testID="report-screen"
      title={t('hazards:report.title')}
      width="form"
      footer={
        <>
          {/* The field at fault may be scrolled out of sight. */}
          {Object.keys(errors).length > 0 ? (
            <Text variant="secondary" className="text-error">
              {t('hazards:report.incomplete')}
            </Text>
          ) : null}
          <SendingFooter
            form={form}
            progress={progress}
            submitLabel={t('hazards:report.submit')}
            onSubmit={form.submit(send)}
          />
        </>
      }
    >
      <Card>
        <PhotosField control={form.control} name="media" label={t('evidence:photos')} />
      </Card>
      <PlaceFields form={form} />
      <ProblemFields form={form} />
    </Screen>
  );
}
