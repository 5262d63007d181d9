import type { DetailField, EventWording } from './wording';

export const paperCatalogue = {} satisfies Record<string, EventWording>;

export const paperFields: Record<string, DetailField> = {};
