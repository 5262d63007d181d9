import { confirm } from '@/components/ui/confirm';
import { i18n } from '@/lib/i18n';
import { countOwnItems } from '@/stores/outbox';
import { signOut } from '@/stores/session';

/** Warns first if the person has unsent items, since nobody else can send them. */
export async function confirmSignOut(): Promise<void> {
  const count = countOwnItems();
  const agreed =
    count === 0 ||
    (await confirm({
      title: i18n.t('outbox:waiting', { count }),
      message: i18n.t('outbox:signOut.message'),
      confirmLabel: i18n.t('outbox:signOut.confirm'),
      danger: true,
    }));
  if (agreed) await signOut();
}
