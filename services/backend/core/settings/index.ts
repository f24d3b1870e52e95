import { BlockList, isIP } from 'node:net';
import { z } from 'zod';

const whole = (min: number, max: number): z.ZodType<number, string> => {
  const rule = `must be a whole number from ${min} to ${max}`;
  return z.string().regex(/^\d+$/, rule).transform(Number).pipe(z.number().min(min, rule).max(max, rule));
};
const credits = whole(1, 1_000_000);
const text = z.string().optional();
const httpUrl = z.url({ protocol: /^https?$/, error: 'must be an http or https address' });
const list = z.string().transform((value) =>
  value
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean),
);

const PACK_RULE = 'must list product:credits pairs, such as credits_100:100';
const pack = z
  .string()
  .transform((pair) => pair.split(':').map((part) => part.trim()))
  .pipe(z.tuple([z.string().regex(/^[\w.]+$/, PACK_RULE), credits], PACK_RULE))
  .transform(([productId, amount]) => ({ productId, credits: amount }));
const packs = list
  .pipe(z.array(pack).min(1, PACK_RULE))
  .refine((all) => new Set(all.map(({ productId }) => productId)).size === all.length, 'names a product twice');

const Environment = z.object({
  NODE_ENV: text,
  HOST: z.string().default('127.0.0.1'),
  PORT: whole(0, 65_535).default(3000),
  DATA_DIR: z.string().default('.data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  WEB_ORIGINS: list.pipe(z.array(httpUrl.transform((url) => new URL(url).origin))).default([]),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('warn'),
  PRIVACY_POLICY_URL: httpUrl.optional(),
  IDENTITY_HASH_KEY: z.string().min(32, 'must have at least 32 characters').optional(),

  GOOGLE_WEB_CLIENT_ID: text,
  GOOGLE_OTHER_CLIENT_IDS: list.default([]),

  OPENAI_API_KEY: text,
  OPENAI_BASE_URL: httpUrl.optional(),
  OPENAI_CHAT_MODEL: text,
  OPENAI_IMAGE_MODEL: z.string().default('gpt-image-2.6-flare'),
  OPENAI_IMAGE_QUALITY: z.enum(['low', 'medium', 'high']).default('medium'),
  OPENAI_REASONING_EFFORT: z.enum(['none', 'minimal', 'low', 'medium', 'high']).optional(),
  OPENAI_TOKEN_LIMIT_FIELD: z.enum(['max_completion_tokens', 'max_tokens']).default('max_completion_tokens'),
  MODEL_PROVIDER_NAME: text,
  CHAT_HISTORY_CHARACTERS: whole(0, 1_000_000).default(32_000),
  CHAT_IDLE_SECONDS: whole(1, 600).default(45),
  DEADLINE_SECONDS: whole(1, 3600).default(180),
  LEASE_SECONDS: whole(2, 35).default(30),

  WELCOME_CREDITS: credits.default(30),
  COST_CHAT: credits.default(1),
  COST_IMAGE: credits.default(4),
  PACKS: packs.prefault('credits_100:100,credits_300:300,credits_1000:1000'),
  TEST_PURCHASE_CAP: whole(0, 1_000_000).default(2000),

  GOOGLE_PLAY_PACKAGE: text,
  GOOGLE_PLAY_KEY_FILE: text,
  APP_STORE_BUNDLE_ID: text,
  APP_STORE_APP_ID: whole(1, Number.MAX_SAFE_INTEGER).optional(),
  APP_STORE_ROOT_CERTIFICATES: list.optional(),
  DEMO_PLAY_URL: httpUrl.optional(),
});

export type Settings = z.infer<typeof Environment> & { production: boolean };
type Name = keyof typeof Environment.shape;

export const SETTING_NAMES = Object.keys(Environment.shape);

/** A reason not to start, worded for the operator. */
export class StartError extends Error {}

const LOOPBACK = new BlockList();
LOOPBACK.addSubnet('127.0.0.0', 8);
LOOPBACK.addAddress('::1', 'ipv6');

export function isLoopback(host: string): boolean {
  const address = host.replace(/^\[|\]$/g, '').toLowerCase();
  return (
    address === 'localhost' || (isIP(address) > 0 && LOOPBACK.check(address, isIP(address) === 6 ? 'ipv6' : 'ipv4'))
  );
}

const NEEDED_IN_PRODUCTION: Name[][] = [
  ['DATABASE_URL'],
  ['IDENTITY_HASH_KEY'],
  ['GOOGLE_WEB_CLIENT_ID'],
  ['OPENAI_API_KEY', 'OPENAI_BASE_URL'],
];
const SET_TOGETHER: Name[][] = [
  ['GOOGLE_PLAY_PACKAGE', 'GOOGLE_PLAY_KEY_FILE'],
  ['APP_STORE_BUNDLE_ID', 'APP_STORE_APP_ID', 'APP_STORE_ROOT_CERTIFICATES'],
];

function faultsBetween(given: Record<string, string>, production: boolean): string[] {
  const isSet = (name: string): boolean => name in given;
  const faults = Object.keys(given)
    // Left alone, COST_IMGAE=8 would sell images at the default price.
    .filter((name) => /^COSTS?_|^(CHAT|IMAGE)S?_COSTS?$/i.test(name) && !SETTING_NAMES.includes(name))
    .map((name) => `${name} is not a setting; the costs are COST_CHAT and COST_IMAGE`);
  for (const group of SET_TOGETHER.filter((names) => names.some(isSet))) {
    faults.push(...group.filter((name) => !isSet(name)).map((name) => `${name} is needed with ${group.find(isSet)}`));
  }
  if (production) {
    const missing = NEEDED_IN_PRODUCTION.filter((names) => !names.some(isSet));
    faults.push(...missing.map((names) => `${names.join(' or ')} is needed in production`));
    if (isSet('DEMO_PLAY_URL')) faults.push('DEMO_PLAY_URL is not allowed in production');
  }
  return faults;
}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(
    Object.entries(environment).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : [])),
  );
  const production = given.NODE_ENV?.toLowerCase() === 'production' || !isLoopback(given.HOST ?? 'localhost');
  const parsed = Environment.safeParse(given);
  const faults = [
    ...(parsed.error?.issues.map(({ path, message }) => `${String(path[0])}: ${message}`) ?? []),
    ...faultsBetween(given, production),
  ];
  if (!parsed.success || faults.length > 0) {
    throw new StartError(['These settings need mending:', ...faults].join('\n  - '));
  }
  return { ...parsed.data, production };
}
