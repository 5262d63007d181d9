import type { DetailField, EventWording } from '../audit/wording';

export const emergencyCatalogue = {} satisfies Record<string, EventWording>;

export const emergencyFields: Record<string, DetailField> = {};
