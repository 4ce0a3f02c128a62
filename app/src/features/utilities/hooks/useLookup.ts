import { toToolError, type ToolError } from "@sheaf/common/errors/ToolError";
import { useCallback, useRef, useState } from "react";

export interface LookupState<Result> {
  isLoading: boolean;
  data?: Result;
  error?: ToolError;
}

/** Holds the outcome of the latest request. The returned function is stable. */
export function useLookup<Result>(): [
  LookupState<Result>,
  (request: Promise<Result>) => void,
] {
  const [state, setState] = useState<LookupState<Result>>({ isLoading: false });
  const latestRequest = useRef<Promise<Result>>(null);

  const trackRequest = useCallback((request: Promise<Result>) => {
    latestRequest.current = request;
    setState({ isLoading: true });
    void request
      .then(
        (data) => ({ data }),
        (error: unknown) => ({ error: toToolError(error) }),
      )
      .then(
        (outcome) =>
          latestRequest.current === request &&
          setState({ isLoading: false, ...outcome }),
      );
  }, []);

  return [state, trackRequest];
}
