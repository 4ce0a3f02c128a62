import type { FileStorage } from "@sheaf/app/services/files/FileStorage";
import type { RemoteServices } from "@sheaf/app/services/remote/RemoteServices";
import { ToolError } from "@sheaf/common/errors/ToolError";
import type { DnsRecordType } from "@sheaf/common/remote/contract";

const RESPONSE_DELAY_MS = 400;
const RECORD_DATA: Record<DnsRecordType, string> = {
  A: "93.184.216.34",
  AAAA: "2001:db8::34",
  MX: "10 mail.example.com",
  TXT: "v=spf1 -all",
  CNAME: "example.net",
  NS: "ns1.example.com",
};
const EXISTING_DOMAIN = /^([^\s.!_]+\.)+(?!invalid$)[a-z]{2,}$/;

function createOnePagePdf(): string {
  const content =
    "BT /F 20 Tf 72 700 Td (From the development fake of the conversion service) Tj ET";
  const objects = [
    "<</Type/Catalog/Pages 2 0 R>>",
    "<</Type/Pages/Count 1/Kids[3 0 R]>>",
    "<</Type/Page/Parent 2 0 R/MediaBox[0 0 612 792]/Contents 4 0 R/Resources<</Font<</F<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>>>>>",
    `<</Length ${content.length}>>stream\n${content}\nendstream`,
  ];
  let body = "%PDF-1.4\n";
  let xref = "xref\n0 5\n0000000000 65535 f \n";
  objects.forEach((object, index) => {
    xref += `${String(body.length).padStart(10, "0")} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  return `${body}${xref}trailer\n<</Size 5/Root 1 0 R>>\nstartxref\n${body.length}\n%%EOF\n`;
}

/** `getFailureMode` returns "timeout", "refuse" or "offline" to make a call fail that way. */
export function createFakeRemoteServices(
  files: FileStorage,
  getFailureMode: () => Promise<string | undefined>,
): RemoteServices {
  async function simulateRequest(signal?: AbortSignal): Promise<void> {
    const failureMode = await getFailureMode();
    // A lookup has no signal, and reports its own timeout as a lost connection.
    if (failureMode === "offline" || (failureMode === "timeout" && !signal))
      throw new ToolError("NO_CONNECTION", `failureMode is ${failureMode}`);
    await new Promise((resolve, reject) => {
      signal?.addEventListener("abort", reject);
      if (failureMode !== "timeout") setTimeout(resolve, RESPONSE_DELAY_MS);
    });
    if (failureMode === "refuse")
      throw new ToolError("SERVER_BUSY", "failureMode is refuse");
  }

  return {
    conversion: {
      async convert({ sizeBytes }, _targetType, signal, output) {
        output.onUploadProgress(sizeBytes, sizeBytes);
        await simulateRequest(signal);
        await files.writeText(output.uri, createOnePagePdf());
      },
    },
    utilities: {
      async getIp() {
        await simulateRequest();
        return { ip: "203.0.113.7", city: "Oslo", country: "NO" };
      },
      async dns(name, type) {
        await simulateRequest();
        return EXISTING_DOMAIN.test(name)
          ? [{ name, type, ttl: 300, data: RECORD_DATA[type] }]
          : [];
      },
    },
  };
}
