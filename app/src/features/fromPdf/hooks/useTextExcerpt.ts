import { useEffect, useState } from "react";
import { useServices } from "../../../app/ServicesContext";

interface TextExcerpt {
  /** Null while the first part loads. */
  text: string | null;
  hasFailed: boolean;
}

function decodeExcerpt(base64: string): string {
  const bytes = Uint8Array.from(atob(base64), (character) =>
    character.charCodeAt(0),
  );
  // Streaming holds back a character that the excerpt cuts in half.
  return new TextDecoder().decode(bytes, { stream: true });
}

/** Reads the first `byteCount` bytes of a text file. */
export function useTextExcerpt(uri: string, byteCount: number): TextExcerpt {
  const { files } = useServices();
  const [excerpt, setExcerpt] = useState<TextExcerpt>({
    text: null,
    hasFailed: false,
  });

  useEffect(() => {
    let isCurrent = true;
    files.readBase64(uri, 0, byteCount).then(
      (base64) =>
        isCurrent &&
        setExcerpt({ text: decodeExcerpt(base64), hasFailed: false }),
      () => isCurrent && setExcerpt({ text: null, hasFailed: true }),
    );
    return () => {
      isCurrent = false;
    };
  }, [files, uri, byteCount]);

  return excerpt;
}
