import { chainApi } from '@safety/domain/alerts/chain-api';
import { emergencyApi } from '@safety/domain/emergency/api';
import { templateApi } from '@safety/domain/inspections/api';
import { peopleApi } from '@safety/domain/organisations/people-api';
import { router, usePathname } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMMKVBoolean } from 'react-native-mmkv';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Row, Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { useApi } from '@/hooks/use-api';
import { useCan } from '@/hooks/use-membership';
import { useStructure } from '@/hooks/use-structure';
import { storage } from '@/lib/storage';
import { selectScope, useSession } from '@/stores/session';

const STEPS = [
  { name: 'departments', href: '/admin/departments' },
  { name: 'people', href: '/admin/people' },
  { name: 'heads', href: '/admin/departments' },
  { name: 'chain', href: '/admin/chain' },
  { name: 'template', href: '/tasks/templates/new' },
  { name: 'emergency', href: '/admin/emergency' },
] as const;
type Step = (typeof STEPS)[number];

/** None until everything is known. Only an enterprise needs more than its people. */
function useStepsLeft(): Step[] {
  const structure = useStructure().data;
  const people = useApi(peopleApi.list, { query: { limit: 2 } }).data;
  const chain = useApi(chainApi.get).data;
  const templates = useApi(templateApi.list, { query: { limit: 1 } }).data;
  const emergency = useApi(emergencyApi.get).data;
  if (!structure || !people || !chain || !templates || !emergency) return [];
  const done = {
    departments: structure.departments.length > 0,
    people: people.items.length > 1,
    heads: structure.departments.some(({ headUserId }) => headUserId),
    chain: chain.steps.length > 0,
    template: templates.items.length > 0,
    emergency: emergency.contacts.length > 0,
  };
  return STEPS.filter(
    ({ name }) => !done[name] && (structure.type === 'enterprise' || name === 'people'),
  );
}

function StepsLeft({ onHide }: { onHide: () => void }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const left = useStepsLeft();
  if (left.length === 0) return null;
  const steps = left
    .map(({ name }) => t(`admin:steps.${name}.short`))
    .join(t('common:listSeparator'));

  function go({ href }: Step): void {
    setOpen(false);
    router.push(href);
  }

  return (
    <>
      <Banner
        testID="setup-steps"
        icon={ListChecks}
        message={t('admin:steps.left', { steps })}
        action={{
          testID: 'open-steps',
          label: t('admin:steps.open'),
          onPress: () => setOpen(true),
        }}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={t('admin:steps.title')}>
        <Section>
          {left.map((step) => (
            <Row
              key={step.name}
              testID={`step-${step.name}`}
              label={t(`admin:steps.${step.name}.long`)}
              onPress={() => go(step)}
            />
          ))}
        </Section>
        <Button
          testID="hide-steps"
          variant="ghost"
          label={t('admin:steps.hide')}
          onPress={onHide}
        />
      </Sheet>
    </>
  );
}

export function SetupSteps(): ReactNode {
  const [hidden, setHidden] = useMMKVBoolean(`steps-hidden|${useSession(selectScope)}`, storage);
  const isAdmin = useCan('organisation.manage');
  const atHome = usePathname() === '/tasks';
  return isAdmin && atHome && !hidden ? <StepsLeft onHide={() => setHidden(true)} /> : null;
}
