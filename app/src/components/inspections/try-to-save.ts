import { toast } from '@/components/ui/toast';
import { i18n } from '@/lib/i18n';
import { log } from '@/lib/runtime/logging';

/** Runs a write to the phone's storage, and says so if it fails. */
export function tryToSave(write: () => void): void {
  try {
    write();
  } catch {
    log.warn('A round could not be stored');
    toast.error(i18n.t('inspections:round.notStored'));
  }
}
