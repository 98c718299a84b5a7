import { z } from "zod";

const wholeNumber = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
};

const NO_DATABASE = "must be PostgreSQL's address, like postgres://user:password@host:5432/name";
const NO_ADDRESS = "must be IP addresses or ranges with commas between, like 127.0.0.1,10.0.0.0/8";

export const DEFAULT_RATE_LIMIT = 600;
export const DEFAULT_STORAGE_LIMIT_MB = 2000;

const configSchema = z.object({
  DATABASE_URL: z.string(NO_DATABASE).regex(/^postgres(ql)?:\/\//, NO_DATABASE),
  PORT: wholeNumber(0, 65_535).default(3000),
  HOST: z.string().optional(),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1, Number.MAX_SAFE_INTEGER).default(DEFAULT_RATE_LIMIT),
  STORAGE_LIMIT_MB: wholeNumber(1, 1_000_000_000).default(DEFAULT_STORAGE_LIMIT_MB),
  TRUSTED_PROXIES: z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], NO_ADDRESS)))
    .default([]),
});

export type Config = z.infer<typeof configSchema>;
export type Limits = Pick<Config, "RATE_LIMIT_PER_MINUTE" | "TRUSTED_PROXIES">;

/** An empty setting counts as absent. The error names each wrong setting, and never its value. */
export function readConfig(env: Record<string, string | undefined>): Config {
  const { data, error } = configSchema.safeParse(
    Object.fromEntries(Object.entries(env).map(([key, text]) => [key, text?.trim() || undefined])),
  );
  if (data) return data;
  throw new Error(
    error.issues.map(({ path, message }) => `${String(path[0])} ${message}`).join("\n"),
  );
}
