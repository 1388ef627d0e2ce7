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
});

type SettingName = keyof typeof environmentSchema.shape;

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
}

/** Throws an error that names every missing or invalid setting, and none of their values. */
export function readConfig(environment: Record<string, string | undefined>): ServerConfig {
  const settings = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = environmentSchema.safeParse(settings);
  if (!result.success) {
    const lines = result.error.issues.map(({ path }) => {
      const name = path[0] as SettingName;
      const problem = name in settings ? 'is invalid' : 'is not set';
      return `${name} ${problem}: expected ${environmentSchema.shape[name].description}.`;
    });
    throw new Error(lines.join('\n'));
  }
  return {
    databaseUrl: result.data.DATABASE_URL,
    smtpUrl: result.data.SMTP_URL,
    mailFrom: result.data.MAIL_FROM,
    publicUrl: result.data.PUBLIC_URL.replace(/\/$/, ''),
    port: result.data.PORT,
    host: result.data.HOST,
    trustedProxyCount: result.data.TRUSTED_PROXY_COUNT,
    mapboxToken: result.data.MAPBOX_TOKEN,
  };
}
