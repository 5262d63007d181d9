import type { DetailField, EventWording } from '../audit/wording';

export const deliveryCatalogue = {} satisfies Record<string, EventWording>;

export const deliveryFields: Record<string, DetailField> = {};
