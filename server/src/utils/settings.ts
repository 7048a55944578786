import { resolve } from 'node:path';
import { domainToASCII } from 'node:url';
import { isGovernmentHost } from '@notice/core';
import { z } from 'zod';

type Environment = Record<string, string | undefined>;

/** A database address can also name its host in the query. */
const hostsOf = (url: string) => {
  const { hostname, searchParams } = new URL(url);
  return [hostname, ...searchParams.getAll('host')].filter(Boolean);
};

const text = z.string({ error: 'is missing' });
const address = (protocol: RegExp) =>
  z
    .url({ protocol, abort: true, error: 'must be a whole address' })
    // Without one, the database library would take its host from PGHOST, unchecked.
    .refine((url) => hostsOf(url).length > 0, 'must name its host')
    .refine(
      (url) => !hostsOf(url).some((host) => isGovernmentHost(domainToASCII(host))),
      'may not be a government host',
    );
const httpAddress = address(/^https?$/);
/** Files of settings often hold a key on one line, with `\n` for its line ends. */
const pem = text
  .overwrite((value) => value.replaceAll('\\n', '\n').trim())
  .startsWith('-----BEGIN', 'must be PEM text');

const server = z.object({
  host: text.default('127.0.0.1'),
  port: z.coerce.number().int().min(0).max(65_535).default(8080),
  dataDir: text.default('.data').transform((folder) => resolve(folder)),
  webDir: text.transform((folder) => resolve(folder)).optional(),
  databaseUrl: address(/^postgres(ql)?$/).optional(),
  dataKey: text.optional(),
  /** The addresses or ranges of the proxies whose X-Forwarded-For is believed, with commas between. */
  trustProxy: text.optional(),
  localBilling: z.stringbool().default(false),
  logLevel: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});
const count = z.coerce.number({ error: 'must be a number' }).int().min(1).optional();
const reader = z.object({ modelsDir: text.optional(), workers: count, maxQueued: count });
const s3 = z.object({
  endpoint: httpAddress,
  bucket: text,
  region: text.default('us-east-1'),
  accessKeyId: text,
  secretAccessKey: text,
});
const appStore = z.object({
  apiUrl: httpAddress,
  bundleId: text,
  issuerId: text,
  keyId: text,
  privateKey: pem,
  rootCertificate: pem,
});
const googlePlay = z.object({
  apiUrl: httpAddress,
  tokenUrl: httpAddress,
  packageName: text,
  clientEmail: text,
  privateKey: pem,
});

/** `accessKeyId` with the prefix `S3_` is the variable `S3_ACCESS_KEY_ID`. */
const variableOf = (prefix: string, key: string) => prefix + key.replace(/[A-Z]/g, '_$&').toUpperCase();

function read<Schema extends z.ZodObject>(env: Environment, schema: Schema, prefix = ''): z.output<Schema> {
  const values = Object.keys(schema.shape).map((key) => [key, env[variableOf(prefix, key)] || undefined]);
  const result = schema.safeParse(Object.fromEntries(values));
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `${variableOf(prefix, String(path[0]))}: ${message}`);
  throw new Error(`Check the settings.\n${faults.join('\n')}`);
}

/** A service is off when none of its variables is set. Half of them is a mistake. */
const readService = <Schema extends z.ZodObject>(env: Environment, schema: Schema, prefix: string) =>
  Object.keys(schema.shape).some((key) => env[variableOf(prefix, key)]) ? read(env, schema, prefix) : undefined;

export const readSettings = (env: Environment) => ({
  ...read(env, server),
  s3: readService(env, s3, 'S3_'),
  appStore: readService(env, appStore, 'APP_STORE_'),
  googlePlay: readService(env, googlePlay, 'GOOGLE_PLAY_'),
});

export const readReaderSettings = (env: Environment) => read(env, reader);

export type Settings = ReturnType<typeof readSettings>;

/** Every address that the server may send a request to. */
export const outsideUrls = ({ s3, appStore, googlePlay }: Settings) =>
  [s3?.endpoint, appStore?.apiUrl, googlePlay?.apiUrl, googlePlay?.tokenUrl].filter((url) => url !== undefined);
