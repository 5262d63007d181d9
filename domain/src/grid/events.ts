import type { DetailField, EventWording } from '../audit/wording';

export const gridCatalogue = {} satisfies Record<string, EventWording>;

export const gridFields: Record<string, DetailField> = {};
