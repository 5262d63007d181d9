import type { DetailField, EventWording } from '../audit/wording';

export const emergencyCatalogue = {
  emergency: {
    update: { zh: '修改了应急联系人与预案', en: 'changed the emergency page', alone: true },
  },
} satisfies Record<string, EventWording>;

export const emergencyFields: Record<string, DetailField> = {
  emergencyContacts: { zh: '应急联系人', en: 'Emergency contacts' },
  emergencyText: { zh: '应急预案', en: 'Emergency plan' },
};
