import type { Schema } from '../schema-builder';

export async function up(_db: Schema): Promise<void> {}
