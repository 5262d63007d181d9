import { checklistApi } from '@safety/domain/checklists/api';

export const POINTS = [
  { id: 'door', text: 'Door is shut', section: 'Room' },
  {
    id: 'heat',
    text: 'Temperature',
    kind: 'number',
    unit: '℃',
    min: 0,
    max: 35,
    category: 'electrical',
  },
  {
    id: 'work',
    text: 'Hot work',
    kind: 'choice',
    allowNotApplicable: true,
    options: [{ label: 'None' }, { label: 'Going on' }, { label: 'Unwatched', fails: true }],
  },
  {
    id: 'permit',
    text: 'Permit is shown',
    photoRequired: true,
    showIf: { pointId: 'work', answers: ['Going on'] },
  },
  { id: 'gloves', text: 'Gloves expire', kind: 'date', expires: true },
];

export const createChecklist = (plant, more = {}) =>
  plant.officer.call(checklistApi.create, {
    body: { title: 'Switch room', points: POINTS, ...more },
  });
