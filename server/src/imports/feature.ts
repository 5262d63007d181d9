import { checklistApi } from '@safety/domain/checklists/api';
import {
  importApi,
  type ImportKind,
  importTemplateApi,
  XLSX_TYPE,
} from '@safety/domain/imports/api';
import { TEMPLATES } from '@safety/domain/imports/templates';

import type { Services } from '../organisations/directories';
import type { Feature } from '../platform/feature';
import { decide, respond, type Route } from '../platform/http/routes';
import { importChecklists, readPasted } from './checklists';
import { importEquipment } from './equipment';
import { importQuestions } from './questions';
import { writeSheet } from './sheets';
import { importStaff } from './staff';

function templateRoute(kind: ImportKind): Route {
  return respond(importTemplateApi[kind], async ({ language, reply }) => {
    const workbook = await writeSheet(TEMPLATES[kind][language]);
    reply.type(XLSX_TYPE).header('content-disposition', `attachment; filename="${kind}.xlsx"`);
    return workbook;
  });
}

export function importsFeature(services: Services): Feature {
  return {
    routes: [
      decide(importApi.staff, (call) => importStaff(services, call)),
      decide(importApi.questions, (call) => importQuestions(services.db, call)),
      decide(importApi.checklists, (call) => importChecklists(services.db, call)),
      respond(checklistApi.readPasted, ({ caller, body, language }) =>
        readPasted(caller, body.text, language),
      ),
      templateRoute('checklists'),
      decide(importApi.equipment, importEquipment),
      templateRoute('equipment'),
      templateRoute('staff'),
      templateRoute('questions'),
    ],
  };
}
