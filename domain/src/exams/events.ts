import type { DetailField, EventWording } from '../audit/wording';

export const examCatalogue = {} satisfies Record<string, EventWording>;

export const examFields: Record<string, DetailField> = {};
