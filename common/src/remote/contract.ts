import * as z from "zod";
import { ERROR_CODES } from "../errors/errorCodes";

/** The multipart field that carries the file of `POST /convert`. */
export const UPLOAD_FIELD = "file";

export const DNS_RECORD_TYPES = [
  "A",
  "AAAA",
  "MX",
  "TXT",
  "CNAME",
  "NS",
] as const;
export type DnsRecordType = (typeof DNS_RECORD_TYPES)[number];

export const dnsAnswerSchema = z.object({
  name: z.string(),
  type: z.enum(DNS_RECORD_TYPES),
  ttl: z.number(),
  data: z.string(),
});
export type DnsAnswer = z.infer<typeof dnsAnswerSchema>;

/** `country` is an ISO 3166 code. An address with no known location has nulls. */
export const ipLocationSchema = z.object({
  ip: z.string(),
  city: z.string().nullable(),
  country: z.string().nullable(),
});
export type IpLocation = z.infer<typeof ipLocationSchema>;

/** The body of every response with an error status. */
export const errorResponseSchema = z.object({
  code: z.enum(ERROR_CODES),
  message: z.string(),
});
