import type { ZodType } from 'zod';

import type { TransferContext } from '../engine/context';
import { assertBodySize, readBodyText } from '../http/body';
import type { HandlerResult, HttpRequest, RequestHandler } from '../http/request';
import type { HttpResponse } from '../http/response';
import { API_PREFIX, MAX_JSON_BODY_BYTES } from '../protocol/constants';
import { getErrorCode, HTTP_STATUS_BY_ERROR_CODE, REFUSAL_CODES } from '../protocol/errors';
import { Refusal } from '../protocol/refusal';
import {
  cancelRequestSchema,
  createAnnouncement,
  statusQuerySchema,
  uploadQuerySchema,
  verifyRequestSchema,
} from '../protocol/schemas';
import { parseJson, parseValue } from '../protocol/validation';
import { PrepareEndpoint } from './prepareEndpoint';
import type { ReceiveSession } from './receiveSession';
import type { SessionRegistry } from './sessionRegistry';

const UPLOAD_RESPONSE: HttpResponse = { statusCode: 200, body: { status: 'done' } };

async function readJsonBody<Body>(request: HttpRequest, schema: ZodType<Body>): Promise<Body> {
  assertBodySize(request.contentLength ?? 0, MAX_JSON_BODY_BYTES);
  return parseJson(schema, await readBodyText(request, MAX_JSON_BODY_BYTES), 'invalid_request');
}

/** The receiver's endpoints: validates each request, and hands it to its session. */
export class ApiHandler implements RequestHandler {
  private readonly prepareEndpoint: PrepareEndpoint;
  private readonly routes = new Map<
    string,
    (request: HttpRequest) => HandlerResult | Promise<HandlerResult>
  >([
    [`GET ${API_PREFIX}/info`, () => this.handleInfo()],
    [`POST ${API_PREFIX}/prepare`, (request) => this.handlePrepare(request)],
    [`GET ${API_PREFIX}/status`, (request) => this.handleStatus(request)],
    [`POST ${API_PREFIX}/verify`, (request) => this.handleVerify(request)],
    [`PUT ${API_PREFIX}/upload`, (request) => this.handleUpload(request)],
    [`POST ${API_PREFIX}/cancel`, (request) => this.handleCancel(request)],
  ]);

  constructor(
    private readonly context: TransferContext,
    private readonly registry: SessionRegistry,
  ) {
    this.prepareEndpoint = new PrepareEndpoint(context, registry);
  }

  handleRequest(request: HttpRequest): HandlerResult | Promise<HandlerResult> {
    const handleRoute = this.routes.get(`${request.method} ${request.path}`);
    if (!handleRoute) throw new Refusal('not_found');
    return handleRoute(request);
  }

  createErrorResponse(error: unknown): HttpResponse {
    const refusalCode = REFUSAL_CODES.find((code) => code === getErrorCode(error));
    if (!refusalCode) this.context.reportError(error);
    const code = refusalCode ?? 'write_failed';
    const body = error instanceof Refusal ? error.body : { error: code };
    return { statusCode: HTTP_STATUS_BY_ERROR_CODE[code], body };
  }

  private handleInfo(): HttpResponse {
    const { receiver } = this.context.store.getState();
    if (receiver.status === 'off') throw new Refusal('not_found');
    const announcement = createAnnouncement(this.context.getIdentity(), receiver.port);
    return { statusCode: 200, body: { ...announcement, challenge: this.registry.challenge } };
  }

  private async handlePrepare(request: HttpRequest): Promise<HttpResponse> {
    const { sessionId } = await this.prepareEndpoint.openSession(request);
    this.enterSession(request, sessionId);
    return { statusCode: 202, body: { sessionId } };
  }

  private async handleStatus(request: HttpRequest): Promise<HttpResponse> {
    const { sessionId } = parseValue(statusQuerySchema, request.query, 'invalid_request');
    const body = await this.enterSession(request, sessionId).getStatusResponse();
    return { statusCode: body.status === 'pending' ? 202 : 200, body };
  }

  private async handleVerify(request: HttpRequest): Promise<HttpResponse> {
    const { sessionId, pin } = await readJsonBody(request, verifyRequestSchema);
    const skippedFileIds = this.enterSession(request, sessionId).verifyPin(pin);
    return { statusCode: 200, body: { status: 'transferring', skippedFileIds } };
  }

  private async handleUpload(request: HttpRequest): Promise<HandlerResult> {
    const { sessionId, fileId, offset } = parseValue(
      uploadQuerySchema,
      request.query,
      'invalid_request',
    );
    const { commit } = await this.enterSession(request, sessionId).receiveUpload(
      request,
      fileId,
      offset,
    );
    return { deferredResponse: commit.then(() => UPLOAD_RESPONSE) };
  }

  private async handleCancel(request: HttpRequest): Promise<HttpResponse> {
    const { sessionId, fileId, error } = await readJsonBody(request, cancelRequestSchema);
    const session = this.enterSession(request, sessionId);
    await (fileId === undefined ? session.cancelSession('peer') : session.failItem(fileId, error));
    return { statusCode: 200, body: {} };
  }

  private enterSession(request: HttpRequest, sessionId: string): ReceiveSession {
    const session = this.registry.getSession(sessionId);
    session.recordRequest();
    request.connection.protectUntil(() => session.transfer.hasEnded());
    return session;
  }
}
