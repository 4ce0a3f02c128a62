import * as z from "zod";
import { defineTool } from "../ToolDefinition";
import { LAYOUT_WORKER } from "./layoutOptions";

export const METADATA_NAMES = [
  "title",
  "author",
  "subject",
  "keywords",
  "creator",
  "producer",
] as const;

export type MetadataName = (typeof METADATA_NAMES)[number];

export type Metadata = Record<MetadataName, string>;

/** An omitted property keeps its value, and an empty one is removed. */
const propertySchema = z.string().trim().optional();

export const editMetadataTool = defineTool<Partial<Metadata>>({
  id: "edit-metadata",
  workerName: LAYOUT_WORKER,
  optionsSchema: z.object(
    Object.fromEntries(METADATA_NAMES.map((name) => [name, propertySchema])),
  ),
  fields: METADATA_NAMES.map((name) => ({ name, kind: "text" })),
});
