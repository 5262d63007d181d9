import { hazardApi } from '@safety/domain/hazards/api';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack, Screen } from '@/components/common/screen';
import { SendingFooter } from '@/components/common/sending-footer';
import { useLeaveGuard } from '@/components/common/use-leave-guard';
import { PhotosField } from '@/components/evidence/photos-field';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { useKeptDraft } from '@/hooks/use-kept-draft';
import { useCan } from '@/hooks/use-membership';
import { useZodForm } from '@/hooks/use-zod-form';
import { firstPosition } from '@/lib/evidence/capture';
import { isRefused, REPORT_KIND } from '@/lib/outbox/item';
import { newId } from '@/lib/runtime/ids';
import { factsOf } from '@/services/capture.service';
import { enqueue, type Entry, submit } from '@/services/outbox.service';
import { currentOutbox, currentScope } from '@/stores/outbox';
import { draftSlot, rememberArea } from '@/stores/report-drafts';

import { DraftNotices } from '../draft-notices';
import { FixFields } from './fix-fields';
import { originOf, type ReportOrigin } from './origins';
import { OutsideFields } from './outside-fields';
import { PlaceFields } from './place-fields';
import { ProblemFields } from './problem-fields';
import {
  EMPTY_REPORT,
  prefillOf,
  type Report,
  reportForm,
  type ReportValues,
  valuesOf,
} from './report-form';

function entryOf(
  id: string,
  { attachGps, media, after, note, costYuan, ...report }: Report,
  { params, href, showAt }: ReportOrigin,
): Entry<ReportOrigin['endpoint']> & { showAt: string } {
  const place = report.areaId ? { area: null, departmentId: null } : null;
  const position = attachGps ? firstPosition(media) : null;
  const fix = after.length > 0 ? { note, costYuan, evidence: after.map(factsOf) } : undefined;
  return {
    id,
    kind: REPORT_KIND,
    kindName: { zh: '隐患上报', en: 'Hazard report' },
    title: report.title,
    params,
    body: { ...report, ...place, ...position, id, evidence: media.map(factsOf), fix },
    media: [...media, ...after],
    promisedTo: id,
    correctAt: `${href}${href.includes('?') ? '&' : '?'}correct=${id}`,
    showAt: showAt?.(id) ?? `/hazards/${id}`,
  };
}

/** A link may fill in fields, name an origin, or with `correct` reopen a refused report. */
export function ReportScreen(props: { origin?: ReportOrigin }): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const isGridOfficer = useCan('grid.use');
  const origin = props.origin ?? originOf(params);
  const [{ id, refused, slot, restored }] = useState(() => {
    const item = currentOutbox().get(String(params.correct));
    if (item && isRefused(item) && !item.recordSent)
      return { id: item.id, refused: item, slot: null };
    const kept = draftSlot<ReportValues>(currentScope(), origin.href);
    return { id: newId(), slot: kept, restored: kept.read() };
  });
  const form = useZodForm(reportForm, {
    banner: true,
    defaultValues: refused
      ? valuesOf(refused)
      : { ...EMPTY_REPORT, ...prefillOf(params), ...restored },
  });
  const { isDirty, errors, submitCount } = form.formState;
  const saved = useLeaveGuard(isDirty || restored !== undefined);
  const draft = useKeptDraft(form, slot, ({ title, description, area }) =>
    Boolean(title || description || area),
  );

  async function send(report: Report): Promise<void> {
    const entry = entryOf(id, report, origin);
    if (report.areaId && !origin.places) rememberArea(currentScope(), report.areaId);
    if (origin.onQueued && !refused) {
      enqueue(origin.endpoint, entry);
      draft.handOver();
      origin.onQueued({ id, title: report.title });
      saved();
      // The round goes on, but a major hazard that cannot be sent calls for a phone call first.
      if (report.level === 'major') router.replace(`/outbox/${id}?then=back`);
      else goBack();
      return;
    }
    const { queued, answer } = await submit(origin.endpoint, entry, draft);
    if (answer) toast.success(t('hazards:report.sent', { number: answer.number }));
    saved();
    router.replace(queued ? `/outbox/${id}` : entry.showAt);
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
            submitLabel={t('hazards:report.submit')}
            onSubmit={form.submit(send)}
          />
        </>
      }
    >
      {refused?.failure && submitCount === 0 ? (
        <Banner testID="why-refused" tone="error" message={refused.failure.message} />
      ) : null}
      {isGridOfficer && !props.origin ? (
        <Banner
          testID="own-organisation"
          message={t('grid:ownOrganisation')}
          action={{ label: t('navigation:grid'), onPress: () => router.dismissTo('/grid') }}
        />
      ) : null}
      <DraftNotices restored={restored !== undefined} notKept={draft.notKept} />
      <Card>
        <PhotosField control={form.control} name="media" label={t('evidence:photos')} />
      </Card>
      <PlaceFields form={form} places={origin.places} hasDepartment={origin.hasDepartment} />
      <ProblemFields form={form} places={origin.places} />
      {origin.places ? null : <FixFields form={form} />}
      {origin.endpoint === hazardApi.report ? <OutsideFields form={form} /> : null}
    </Screen>
  );
}
