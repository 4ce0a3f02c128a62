const HOST = /^(?:[a-z][a-z\d+.-]*:\/\/)?(?:[^/?#]*@)?([^/?#:]*)/;

/** Returns the domain in a pasted URL, e-mail address or host name. */
export function extractDomain(text: string): string {
  const [, host = ""] = HOST.exec(text.trim().toLowerCase()) ?? [];
  return host.replace(/\.$/, "");
}
