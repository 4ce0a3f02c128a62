import {
  serializeError,
  ToolError,
  type SerializedError,
} from "../errors/ToolError";

interface RpcRequest {
  type: "request";
  id: number;
  method: string;
  taskId: string;
  body: unknown;
}

export type RpcMessage =
  | RpcRequest
  | { type: "result"; id: number; body: unknown }
  | { type: "error"; id: number; body: SerializedError };

export type ParamsOf<Method> = Method extends (
  params: infer Params,
  ...rest: never[]
) => unknown
  ? Params
  : never;
export type ResultOf<Method> = Method extends (
  ...params: never[]
) => infer Result
  ? Awaited<Result>
  : never;

/** Implementations of `Methods`. `taskId` names the Job or query that a call belongs to. */
export type RpcHandlers<Methods> = {
  [Name in keyof Methods]: (
    params: ParamsOf<Methods[Name]>,
    taskId: string,
  ) => ResultOf<Methods[Name]> | Promise<ResultOf<Methods[Name]>>;
};

interface PendingCall {
  resolve(result: unknown): void;
  reject(error: ToolError): void;
}

/** One end of a bidirectional RPC channel: app to page, or page to worker. */
export class RpcPeer<LocalMethods, RemoteMethods> {
  private readonly pendingCalls = new Map<number, PendingCall>();
  private nextCallId = 1;
  private closeReason: ToolError | null = null;

  constructor(
    private readonly handlers: RpcHandlers<LocalMethods>,
    private readonly sendMessage: (message: RpcMessage) => void,
  ) {}

  call<Name extends keyof RemoteMethods & string>(
    method: Name,
    params: ParamsOf<RemoteMethods[Name]>,
    taskId = "",
  ): Promise<ResultOf<RemoteMethods[Name]>> {
    if (this.closeReason) return Promise.reject(this.closeReason);
    const id = this.nextCallId++;
    return new Promise((resolve, reject) => {
      this.pendingCalls.set(id, { resolve, reject });
      this.sendMessage({ type: "request", id, method, taskId, body: params });
    });
  }

  receiveMessage(message: RpcMessage): void {
    if (this.closeReason) return;
    if (message.type === "request") {
      void this.answerRequest(message);
      return;
    }
    const pendingCall = this.pendingCalls.get(message.id);
    this.pendingCalls.delete(message.id);
    if (message.type === "result") {
      pendingCall?.resolve(message.body);
    } else {
      const error = message.body;
      pendingCall?.reject(
        new ToolError(error.code, error.message, error.details),
      );
    }
  }

  /** Rejects every pending and future call with `reason`. */
  close(reason: ToolError): void {
    this.closeReason = reason;
    for (const pendingCall of this.pendingCalls.values())
      pendingCall.reject(reason);
    this.pendingCalls.clear();
  }

  private async answerRequest({
    id,
    method,
    taskId,
    body,
  }: RpcRequest): Promise<void> {
    try {
      const handler = this.handlers[method as keyof LocalMethods];
      const result = await handler(body as never, taskId);
      if (!this.closeReason)
        this.sendMessage({ type: "result", id, body: result });
    } catch (error) {
      if (!this.closeReason)
        this.sendMessage({ type: "error", id, body: serializeError(error) });
    }
  }
}
