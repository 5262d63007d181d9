import type { DetailField, EventWording } from '../audit/wording';

export const inspectionCatalogue = {} satisfies Record<string, EventWording>;

export const inspectionFields: Record<string, DetailField> = {};
