import type { components } from './schema.gen';

/** A schema of the API contract, by name: `Schema<'UserSummary'>`. */
export type Schema<Name extends keyof components['schemas']> = components['schemas'][Name];
