import type { DetailField, EventWording } from '../audit/wording';

export const deviceCatalogue = {} satisfies Record<string, EventWording>;

export const deviceFields: Record<string, DetailField> = {};
