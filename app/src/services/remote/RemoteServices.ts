import type { MIME_TYPES } from "@sheaf/common/mimeTypes";
import type { FileRef } from "@sheaf/common/model/files";
import type {
  DnsAnswer,
  DnsRecordType,
  IpLocation,
} from "@sheaf/common/remote/contract";

/** Where a conversion's bytes go: Hermes never holds a whole document. */
export interface ConversionOutput {
  uri: string;
  onUploadProgress(sentBytes: number, totalBytes: number): void;
}

export interface ConversionClient {
  /** Uploads `file` and writes the converted bytes to `output.uri`, or throws a ToolError. */
  convert(
    file: FileRef,
    targetType: typeof MIME_TYPES.pdf,
    signal: AbortSignal,
    output: ConversionOutput,
  ): Promise<void>;
}

export interface UtilityClient {
  getIp(): Promise<IpLocation>;
  dns(domain: string, type: DnsRecordType): Promise<DnsAnswer[]>;
}

export interface RemoteServices {
  conversion: ConversionClient;
  utilities: UtilityClient;
}
