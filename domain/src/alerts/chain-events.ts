import type { DetailField, EventWording } from '../audit/wording';

export const chainCatalogue = {} satisfies Record<string, EventWording>;

export const chainFields: Record<string, DetailField> = {};
