import type { RequestHandler } from "express";
import { locateAddress } from "../lookup/locateAddress";

const IPV4_MAPPED_PREFIX = /^::ffff:(?=\d+\.)/;

export const sendIpLocation: RequestHandler = (request, response) => {
  response.json(
    locateAddress((request.ip ?? "").replace(IPV4_MAPPED_PREFIX, "")),
  );
};
