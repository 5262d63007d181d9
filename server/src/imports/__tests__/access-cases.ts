import { importApi, importTemplateApi } from '@safety/domain/imports/api';

import { type AccessCase, unique } from '../../__tests__/support/access';
import { nextPhone } from '../../__tests__/support/plant';

const csv = (text: string) => ({ form: { file: Buffer.from(text) } });

export const cases: AccessCase[] = [
  {
    endpoint: importApi.staff,
    allowed: ['admin'],
    request: () => csv(`Name,Phone\n${unique('Imported')},${nextPhone()}`),
  },
  {
    endpoint: importApi.questions,
    allowed: ['admin', 'author'],
    request: () => csv(`Type,Question,Answer\nTrue or false,${unique('Imported')},true`),
  },
  {
    endpoint: importApi.equipment,
    allowed: ['admin', 'officer'],
    request: ({ plant }) => csv(`Code,Type,Area\n${unique('FE')},Extinguisher,${plant.area.name}`),
  },
  { endpoint: importTemplateApi.equipment, allowed: ['admin', 'officer'] },
  { endpoint: importTemplateApi.staff, allowed: ['admin'] },
  { endpoint: importTemplateApi.questions, allowed: ['admin', 'author'] },
];
