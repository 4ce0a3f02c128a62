import { ToolError } from "@sheaf/common/errors/ToolError";
import { DNS_RECORD_TYPES } from "@sheaf/common/remote/contract";
import type { RequestHandler } from "express";
import * as z from "zod";
import type { Config } from "../config";
import { resolveRecords } from "../lookup/resolveRecords";

const querySchema = z.object({
  domain: z.string().trim().min(1),
  type: z.string().toUpperCase().pipe(z.enum(DNS_RECORD_TYPES)).default("A"),
});

export function createDnsHandler(config: Config): RequestHandler {
  return async (request, response) => {
    const { data, error } = querySchema.safeParse(request.query);
    if (error) throw new ToolError("INVALID_REQUEST", z.prettifyError(error));
    response.json(await resolveRecords(config, data.domain, data.type));
  };
}
