import { type EngineState, type ErrorCode, SidehopError } from '@sidehop/core';

export const RPC_HOST = '127.0.0.1';
export const RPC_SUBPROTOCOL = 'sidehop-rpc';
/** A subprotocol is the only header that every WebSocket client can set, and a URL gets logged. */
export const TOKEN_SUBPROTOCOL_PREFIX = 'token.';

export interface RpcEndpoint {
  port: number;
  token: string;
}

/** The calls from the server to a client. They have no response. */
export interface ClientEvents {
  /** The first call on every connection. */
  applySnapshot(state: EngineState): void;
  applyChanges(changes: Partial<EngineState>): void;
  reportCrash(error: SerializedError): void;
}

export interface SerializedError {
  name: string;
  message: string;
  stack?: string;
  code?: ErrorCode;
}

export function serializeError(error: unknown): SerializedError {
  const { name, message, stack } = error instanceof Error ? error : new Error(String(error));
  return { name, message, stack, code: error instanceof SidehopError ? error.code : undefined };
}

export function deserializeError({ name, message, stack, code }: SerializedError): Error {
  return Object.assign(code ? new SidehopError(code, message) : new Error(message), {
    name,
    stack,
  });
}

/** A birpc message. `e` is the error of a failed call, which JSON would reduce to `{}`. */
interface RpcMessage<Failure> {
  e?: Failure;
}

export const BIRPC_OPTIONS = {
  // A command can take as long as a scan or the measuring of a directory.
  timeout: -1,
  serialize: (message: RpcMessage<unknown>): string =>
    JSON.stringify(message.e ? { ...message, e: serializeError(message.e) } : message),
  deserialize: (text: string): RpcMessage<unknown> => {
    const message = JSON.parse(text) as RpcMessage<SerializedError>;
    return message.e ? { ...message, e: deserializeError(message.e) } : message;
  },
};
