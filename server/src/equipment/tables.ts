import type { EquipmentItem } from '@safety/domain/equipment/model';

import type { Json } from '../platform/db/json';

declare module '../platform/db/tables' {
  interface Tables {
    equipment: EquipmentItem & {
      orgId: string;
      /** The code as it is compared. */
      codeKey: string;
      /** The keys of the reminders that its present keeper has been sent. */
      reminded: Json<string[]>;
      reviewAt: number | null;
      createdAt: number;
    };
    /** Finds the rounds that checked an item. `id` is the round's, and the results are in it. */
    equipmentChecks: { equipmentId: string; completedAt: number; id: string };
  }
}
