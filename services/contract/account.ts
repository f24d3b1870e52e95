import { z } from 'zod';
import { STAND_INS } from './choices';
import { Credits } from './fields';
import { AUTO_LANGUAGE, REPLY_LANGUAGES } from './languages';

export const ServerConfig = z.object({
  costs: z.object({ chat: Credits, image: Credits }),
  welcomeCredits: Credits,
  packs: z.array(z.object({ productId: z.string(), credits: Credits })),
  standIns: z.array(z.enum(STAND_INS)).describe('The parts that are stand-ins. Empty in production.'),
  modelProvider: z.string().nullable().describe('Who receives prompts. Null when the model is a stand-in.'),
  googleWebClientId: z.string().nullable(),
  privacyPolicyUrl: z.string().nullable(),
});
export type ServerConfig = z.infer<typeof ServerConfig>;

export const Account = z.object({
  id: z.uuid(),
  displayName: z.string(),
  email: z.string().nullable(),
  balance: Credits,
  replyLanguage: z.string(),
  welcomeWithheld: z.boolean().describe('An earlier, deleted account already had the welcome credits.'),
});
export type Account = z.infer<typeof Account>;

export const SignInRequest = z.object({ idToken: z.string().min(1).max(8192) });

export const SignInAnswer = z.object({ token: z.string(), account: Account });
export type SignInAnswer = z.infer<typeof SignInAnswer>;

export const AccountChange = z.object({
  replyLanguage: z.enum([AUTO_LANGUAGE, ...REPLY_LANGUAGES.map(({ code }) => code)]),
});
export type AccountChange = z.infer<typeof AccountChange>;
