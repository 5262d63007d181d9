import type { GatewayChannel } from '@safety/domain/alerts/delivery';
import { validationMessages } from '@safety/domain/common/validation';
import type { z } from 'zod';

import { type Environment, SetupError } from '../../platform/settings';

/** One channel's settings: their rules, and how the environment gives them. */
export interface ChannelSetup<Settings extends object> {
  channel: GatewayChannel;
  schema: z.ZodType<Settings>;
  /** The fields that are never shown again. */
  secrets: (keyof Settings & string)[];
  needsSecrets(settings: Settings): boolean;
  /** Who is sent the secrets. Stored ones are kept only while this stays the same. */
  recipientOf(settings: Settings): string;
  /** Throws a SetupError for half of a set-up, which stops the start. */
  readEnvironment(env: Environment): FromEnvironment<Settings>;
}

export interface FromEnvironment<Settings> {
  /** Null unless the environment connects the channel. */
  settings: Settings | null;
  /** Single options, which win over those saved on screen. */
  overrides: Partial<Settings>;
  overriddenBy: string[];
}

/** The environment variable for each field. */
export type VariableNames = Record<string, string>;

/** Includes the path, since one host can serve many owners. */
export function endpointOf(url: string): string {
  const { origin, pathname } = new URL(url);
  return origin + pathname;
}

export function missingSecrets<Settings extends object>(
  setup: ChannelSetup<Settings>,
  settings: Settings,
): string[] {
  return setup.needsSecrets(settings) ? setup.secrets.filter((field) => !settings[field]) : [];
}

/** The fields whose variables are set. An empty value counts as unset. */
export function fieldsIn(env: Environment, names: VariableNames): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(names)
      .filter(([, name]) => env[name])
      .map(([field, name]) => [field, field === 'perSecond' ? Number(env[name]) : env[name]]),
  );
}

function stopStart(faults: string[]): never {
  throw new SetupError(`These settings are not valid:\n  ${faults.join('\n  ')}`);
}

function parseFields<T>(
  schema: z.ZodType<T>,
  fields: object,
  names: VariableNames,
  required: string[] = [],
): T {
  const { data, error } = schema.safeParse(fields, { error: validationMessages('en') });
  const faults = [
    ...(error?.issues.map(({ path, message }) => `${names[String(path[0])]}: ${message}`) ?? []),
    ...required
      .filter((field) => !(field in fields))
      .map((field) => `${names[field]}: This is required`),
  ];
  return data && faults.length === 0 ? data : stopStart(faults);
}

interface Variables<Settings> {
  options: { schema: z.ZodType<Partial<Settings>>; names: VariableNames };
  /** Null when the environment does not connect the channel. */
  connection: { fields: object; names: VariableNames; secrets: string[] } | null;
}

export function readVariables<Settings>(
  env: Environment,
  schema: z.ZodType<Settings>,
  { options, connection }: Variables<Settings>,
): FromEnvironment<Settings> {
  const given = fieldsIn(env, options.names);
  const parsed = Object.entries(parseFields(options.schema, given, options.names));
  return {
    settings:
      connection &&
      parseFields(
        schema,
        { ...connection.fields, ...given },
        { ...connection.names, ...options.names },
        connection.secrets,
      ),
    overrides: Object.fromEntries(parsed.filter(([field]) => field in given)) as Partial<Settings>,
    overriddenBy: Object.values(options.names).filter((name) => env[name]),
  };
}
