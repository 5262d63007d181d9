import { forbidden, found } from '@safety/domain/common/refusal';
import { type Day, dayOf } from '@safety/domain/common/time';
import { checkVersion } from '@safety/domain/common/version';
import { type Equipment, EQUIPMENT_DEFAULTS, equipmentApi } from '@safety/domain/equipment/api';
import type { EquipmentItem } from '@safety/domain/equipment/model';
import { canService, equipmentTypes, equipmentView } from '@safety/domain/equipment/register';

import { openHazards } from '../hazards/open-hazards';
import type { Services } from '../organisations/directories';
import type { Outcome } from '../platform/db/writes';
import type { Feature } from '../platform/feature';
import type { Caller } from '../platform/http/caller';
import { decide, respond } from '../platform/http/routes';
import { listEquipment } from './list';
import { addEquipment, checkCodeIsFree, editEquipment } from './register';

function todayFor({ directory, now }: Caller): Day {
  return dayOf(now, directory.organisation.timeZone);
}

function viewer(caller: Caller): (item: EquipmentItem) => Equipment {
  return (item) => equipmentView(caller.directory, caller, item, todayFor(caller));
}

function shown(caller: Caller, { writes, answer }: Outcome<EquipmentItem>): Outcome<Equipment> {
  return { writes, answer: viewer(caller)(answer) };
}

export function equipmentFeature({ db }: Services): Feature {
  return {
    routes: [
      respond(equipmentApi.list, ({ caller, query, language }) =>
        listEquipment(caller, query, language),
      ),
      respond(equipmentApi.types, ({ caller }) => ({ items: equipmentTypes(caller.directory) })),
      respond(equipmentApi.get, async ({ caller, params: { id } }) => ({
        ...viewer(caller)(found(caller.directory.equipment.get(id))),
        openHazards: await openHazards(db, caller, (eb) => eb('equipmentId', '=', id)),
      })),
      decide(equipmentApi.create, ({ caller, body }) => {
        checkCodeIsFree(caller.directory, body.code);
        return shown(caller, addEquipment(caller, { ...EQUIPMENT_DEFAULTS, ...body }));
      }),
      decide(equipmentApi.update, ({ caller, params, body: { version, ...edits } }) => {
        const was = found(caller.directory.equipment.get(params.id));
        checkVersion(version, was.version);
        return shown(caller, editEquipment(caller, was, { action: 'update', edits }));
      }),
      decide(equipmentApi.service, ({ caller, params, body: { version, note, ...edits } }) => {
        const was = found(caller.directory.equipment.get(params.id));
        if (!canService(caller.directory, caller, was)) throw forbidden();
        checkVersion(version, was.version);
        return shown(caller, editEquipment(caller, was, { action: 'service', edits, note }));
      }),
    ],
  };
}
