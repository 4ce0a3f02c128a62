import { getServers } from "node:dns";
import { isIP } from "node:net";
import { availableParallelism, tmpdir } from "node:os";
import * as z from "zod";

const DEFAULT_DNS_PORT = 53;
const ADDRESS_WITH_PORT = /^\[?(.+?)\]?:(\d+)$/;

function parseSocketAddress(text: string): { address: string; port: number } {
  const [, address = text, port = DEFAULT_DNS_PORT] =
    (isIP(text) ? null : ADDRESS_WITH_PORT.exec(text)) ?? [];
  return { address, port: Number(port) };
}

const integer = z.coerce.number().int().nonnegative();
const list = z
  .string()
  .default("")
  .transform((text) => text.split(/[\s,]+/).filter(Boolean));

const configSchema = z.object({
  HOST: z.string().optional(),
  PORT: integer.max(65_535).default(8787),
  LOG_LEVEL: z.enum(["silent", "error", "info"]).default("info"),
  TRUSTED_PROXIES: list.pipe(
    z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])),
  ),
  CORS_ORIGINS: list.pipe(z.array(z.url())),
  CONVERSIONS_PER_MINUTE: integer.positive().default(60),
  LOOKUPS_PER_MINUTE: integer.positive().default(120),
  BWRAP_PATH: z.string().min(1).default("bwrap"),
  WORK_DIRECTORY: z.string().min(1).default(tmpdir),
  MAX_RUNNING_CONVERSIONS: integer.positive().default(availableParallelism),
  MAX_QUEUED_CONVERSIONS: integer.default(16),
  CONVERSION_TIMEOUT_MS: integer.positive().default(90_000),
  DNS_RESOLVER: z
    .string()
    .prefault(() => getServers()[0] ?? "127.0.0.1")
    .transform(parseSocketAddress)
    .refine(
      ({ address }) => isIP(address) !== 0,
      "expected an IP address with an optional port",
    ),
  DNS_TIMEOUT_MS: integer.positive().default(5000),
});

export type Config = z.infer<typeof configSchema>;

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const { data, error } = configSchema.safeParse(environment);
  if (error)
    throw new Error(
      `Invalid environment variables:\n${z.prettifyError(error)}`,
    );
  return data;
}
