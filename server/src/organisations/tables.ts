import type { OrganisationType } from '@safety/domain/accounts/roles';
import type { Directory } from '@safety/domain/organisations/directory';
import type { Roster } from '@safety/domain/shifts/roster';

import type { Json } from '../platform/db/json';

interface NamedRow {
  id: string;
  orgId: string;
  name: string;
  archivedAt: number | null;
}

declare module '../platform/db/tables' {
  interface Tables {
    organisations: {
      id: string;
      name: string;
      type: OrganisationType;
      timeZone: string;
      categories: Json<string[]>;
      criticalMinutes: number;
      /** Null until it has shifts, crews or a calendar. */
      roster: Json<Roster> | null;
      /** Each is null until an admin first changes it. */
      departmentChains: Json<Directory['departmentChains']> | null;
      routing: Json<Directory['routing']> | null;
      areaOwners: Json<Directory['areaOwners']> | null;
      /** Raised by the committer with every change to the directory. */
      revision: number;
      createdAt: number;
    };
    departments: NamedRow & { parentId: string | null; headUserId: string | null };
    areas: NamedRow & { departmentId: string };
    jobTypes: NamedRow;
    /** By organisation. A chat grant's list may also hold host names. */
    cameraGrants: { id: string; networks: Json<string[]> };
    chatGrants: { id: string; networks: Json<string[]> };
    escalationSteps: { orgId: string; position: number; userId: string; afterHours: number };
  }
}
