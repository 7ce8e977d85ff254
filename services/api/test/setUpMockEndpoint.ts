import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { afterAll, beforeEach } from 'vitest';

type Reply = (response: ServerResponse) => void;

interface RecordedRequest {
  path: string | undefined;
  headers: IncomingHttpHeaders;
  body: string;
  response: ServerResponse;
}

export function replyWithJson(body: unknown, status = 200): Reply {
  return (response) =>
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

export function replyWithMessage(message: object, finishReason = 'stop'): Reply {
  return replyWithJson({
    choices: [{ index: 0, finish_reason: finishReason, message: { role: 'assistant', ...message } }],
  });
}

/** Replies with a chat completion whose content is `output` as JSON. */
export function replyWithOutput(output: object): Reply {
  return replyWithMessage({ content: JSON.stringify(output), refusal: null });
}

/** Starts an OpenAI-compatible endpoint on the loopback interface, for one test file. */
export async function setUpMockEndpoint() {
  const requests: RecordedRequest[] = [];
  const replies: Reply[] = [];
  const server = createServer(async (request, response) => {
    const reply = replies.shift() ?? replyWithJson({ error: { message: 'No reply is queued' } }, 500);
    requests.push({ path: request.url, headers: request.headers, body: await text(request), response });
    reply(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  beforeEach(() => {
    requests.length = 0;
    replies.length = 0;
  });
  afterAll(() => {
    server.close();
    server.closeAllConnections();
  });
  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    requests,
    queueReplies: (...newReplies: Reply[]) => replies.push(...newReplies),
    /** Returns the JSON user message of the chat request at `index`. */
    getUserData: (index: number) => JSON.parse(JSON.parse(requests[index]!.body).messages[1].content),
  };
}
