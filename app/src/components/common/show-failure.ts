import { messageOf } from '@/api/errors';
import { toast } from '@/components/ui/toast';

export function showFailure(error: unknown): void {
  toast.error(messageOf(error));
}
