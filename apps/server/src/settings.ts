import { z } from "zod";

const urlWith = (protocol: RegExp): z.ZodURL => z.url({ protocol });
const count = z.string().regex(/^\d+$/).transform(Number);

// Each description finishes the sentence "NAME must be ...".
const environment = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .refine((url) => URL.canParse(url.replace("@/", "@localhost/")))
    .describe("a postgres:// address"),
  PORT: count.pipe(z.number().max(65_535)).default(3000).describe("a port number"),
  HOST: z
    .union([z.hostname(), z.ipv4(), z.ipv6()])
    .default("127.0.0.1")
    .describe("a host name or IP address"),
  PUBLIC_URL: urlWith(/^https?$/)
    .regex(/^https?:\/\/[^/?#]+\/?$/i)
    .transform((url) => new URL(url).origin)
    .describe("an http:// or https:// address with no path"),
  SMTP_URL: urlWith(/^smtps?$/)
    .regex(/^smtps?:\/\/[^/?#]/)
    .describe("an smtp:// or smtps:// address"),
  MAIL_FROM: z
    .string()
    .regex(/^([^<>\s@]+@[^<>\s@]+|[^<>\r\n]*<[^<>\s@]+@[^<>\s@]+>)$/)
    .describe("a sender such as Fantamates <team@example.com>"),
  OPERATOR_NAME: z
    .string()
    .trim()
    .min(1)
    .max(200)
    .optional()
    .describe("a name of up to 200 characters"),
  OPERATOR_EMAIL: z.email().optional().describe("an email address"),
  TRUSTED_PROXIES: count.optional().describe("a whole number"),
  DATABASE_POOL_SIZE: count.pipe(z.number().min(3)).default(10).describe("3 or more"),
  LOG_LEVEL: z
    .enum(["debug", "info", "warn", "error", "silent"])
    .default("info")
    .describe("debug, info, warn, error or silent"),
  IOS_APP_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}\.[\w.-]+$/)
    .optional()
    .describe("Apple's team id, a dot and the bundle identifier"),
  ANDROID_PACKAGE: z
    .string()
    .regex(/^\w+(\.\w+)+$/)
    .optional()
    .describe("an Android package name"),
  ANDROID_CERT_SHA256: z
    .string()
    .toUpperCase()
    .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/)
    .optional()
    .describe("a SHA-256 fingerprint with colons"),
});

export interface Settings {
  databaseUrl: string;
  databasePoolSize: number;
  port: number;
  host: string;
  /** An origin, with no trailing slash. */
  publicUrl: string;
  smtpUrl: string;
  mailFrom: string;
  /** Who answers for the data, as the privacy page names them. */
  operator: { name: string; email: string };
  trustedProxies: number;
  logLevel: string;
  iosAppId?: string;
  androidPackage?: string;
  androidCertSha256?: string;
}

export class SettingsError extends Error {}

export function readSettings(variables: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const { data, error } = environment.safeParse(given);
  if (error) {
    const complaints = Object.entries(environment.shape)
      .filter(([name]) => error.issues.some((issue) => issue.path[0] === name))
      .map(([name, { description }]) =>
        name in given
          ? `${name} must be ${description}.`
          : `${name} is missing: set it to ${description}.`,
      );
    throw new SettingsError(complaints.join("\n"));
  }
  return {
    databaseUrl: data.DATABASE_URL,
    databasePoolSize: data.DATABASE_POOL_SIZE,
    port: data.PORT,
    host: data.HOST,
    publicUrl: data.PUBLIC_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    operator: {
      name: data.OPERATOR_NAME ?? new URL(data.PUBLIC_URL).hostname,
      email: data.OPERATOR_EMAIL ?? data.MAIL_FROM.replace(/^.*<|>$/g, ""),
    },
    trustedProxies: data.TRUSTED_PROXIES ?? (data.PUBLIC_URL.startsWith("https:") ? 1 : 0),
    logLevel: data.LOG_LEVEL,
    iosAppId: data.IOS_APP_ID,
    androidPackage: data.ANDROID_PACKAGE,
    androidCertSha256: data.ANDROID_CERT_SHA256,
  };
}
