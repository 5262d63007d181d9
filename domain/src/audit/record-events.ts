import type { DetailField, EventWording } from './wording';

export const recordCatalogue = {} satisfies Record<string, EventWording>;

export const recordFields: Record<string, DetailField> = {};
