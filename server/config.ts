import { z } from 'zod';

const environmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .describe('a postgres:// URL'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).describe('an smtp:// or smtps:// URL'),
  MAIL_FROM: z.string().includes('@').describe('the sender address of sign-in mail'),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).describe('the public http(s):// URL of this server'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000).describe('a TCP port'),
  HOST: z.string().optional().describe('the address to listen on'),
  TRUSTED_PROXY_COUNT: z.coerce
    .number()
    .int()
    .min(0)
    .default(0)
    .describe('the number of reverse proxies in front of this server'),
  MAPBOX_TOKEN: z.string().startsWith('pk.').optional().describe('a public Mapbox token (pk.…)'),
  GOOGLE_SERVICE_ACCOUNT_FILE: z.string().optional().describe('the path of a JSON key'),
  ACCEPT_TEST_PURCHASES: z.stringbool().default(false).describe('true or false'),
});

/** Required together once any of them is set. */
const appleEnvironmentSchema = z.object({
  APPLE_ISSUER_ID: z.string().describe('the issuer id of the In-App Purchase key'),
  APPLE_KEY_ID: z.string().describe('the id of the In-App Purchase key'),
  APPLE_PRIVATE_KEY_FILE: z.string().describe('the path of the In-App Purchase key'),
  APPLE_APP_ID: z.coerce.number().int().positive().describe('the numeric Apple ID of the app'),
  APPLE_ROOT_CERTIFICATE_FILES: z
    .string()
    .describe('comma-separated paths of Apple root certificates'),
});

type Settings = Record<string, string | undefined>;

export interface AppleConfig {
  issuerId: string;
  keyId: string;
  privateKeyFile: string;
  appId: number;
  rootCertificateFiles: string[];
}

export interface StoreConfig {
  apple?: AppleConfig;
  googleServiceAccountFile?: string;
  /** Whether Apple's sandbox and Google's licence testers, who pay nothing, get premium. */
  acceptsTestPurchases: boolean;
}

export interface ServerConfig {
  databaseUrl: string;
  smtpUrl: string;
  mailFrom: string;
  /** Without a trailing slash. */
  publicUrl: string;
  port: number;
  /** The interface to listen on. Defaults to all. */
  host?: string;
  trustedProxyCount: number;
  /** Sent to the browsers that open a share link. Without it, their map shows the grid. */
  mapboxToken?: string;
  stores: StoreConfig;
}

function parseSettings<Schema extends z.ZodObject>(schema: Schema, settings: Settings) {
  const result = schema.safeParse(settings);
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path }) => {
    const name = String(path[0]);
    const problem = name in settings ? 'is invalid' : 'is not set';
    return `${name} ${problem}: expected ${schema.shape[name].description}.`;
  });
  throw new Error(lines.join('\n'));
}

function readAppleConfig(settings: Settings): AppleConfig | undefined {
  if (!Object.keys(appleEnvironmentSchema.shape).some((name) => name in settings)) return undefined;
  const values = parseSettings(appleEnvironmentSchema, settings);
  return {
    issuerId: values.APPLE_ISSUER_ID,
    keyId: values.APPLE_KEY_ID,
    privateKeyFile: values.APPLE_PRIVATE_KEY_FILE,
    appId: values.APPLE_APP_ID,
    rootCertificateFiles: values.APPLE_ROOT_CERTIFICATE_FILES.split(',').map((file) => file.trim()),
  };
}

/** Throws an error that names the missing or invalid settings, and none of their values. */
export function readConfig(environment: Settings): ServerConfig {
  const settings = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const values = parseSettings(environmentSchema, settings);
  return {
    databaseUrl: values.DATABASE_URL,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    publicUrl: values.PUBLIC_URL.replace(/\/$/, ''),
    port: values.PORT,
    host: values.HOST,
    trustedProxyCount: values.TRUSTED_PROXY_COUNT,
    mapboxToken: values.MAPBOX_TOKEN,
    stores: {
      apple: readAppleConfig(settings),
      googleServiceAccountFile: values.GOOGLE_SERVICE_ACCOUNT_FILE,
      acceptsTestPurchases: values.ACCEPT_TEST_PURCHASES,
    },
  };
}
