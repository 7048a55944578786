import EventSource from 'react-native-sse';
import { throughDoor, type Limits } from './door';
import { multipart, type Parts } from './multipart';
import { ApiFailure } from './problem';

/**
 * react-native-sse with its own connection switched off. That connection follows redirects, hides Retry-After and
 * repeats the POST when the stream ends; here the door makes the one request, and the library reads its events.
 */
class FedEventSource extends EventSource<string> {
  override open() {}

  /** Takes all of the text that has arrived so far. */
  feed(text: string) {
    (this as unknown as { _handleEvent(text: string): void })._handleEvent(text);
  }
}

interface Stream extends Limits {
  path: string;
  body: { json: unknown } | { parts: Parts };
  /** The names of the events to listen for, besides the unnamed ones. */
  events?: string[];
  onEvent(data: unknown, name: string): void;
}

const asJson = (json: unknown) => ({ body: JSON.stringify(json), headers: { 'content-type': 'application/json' } });

function parse(data: string | null): unknown {
  try {
    return JSON.parse(data ?? '');
  } catch {
    throw new ApiFailure('server');
  }
}

/** POSTs once and reports each event's JSON. Resolves when the stream ends; the timeout counts silence. */
export const streamEvents = ({ path, body, events = [], onEvent, ...limits }: Stream) =>
  throughDoor(async ({ send, keepAlive }) => {
    const content = 'parts' in body ? multipart(body.parts) : asJson(body.json);
    const headers = { ...content.headers, accept: 'text/event-stream' };
    const reader = (await send({ method: 'POST', path, body: content.body, headers })).body?.getReader();
    if (!reader) throw new ApiFailure('server');

    const source = new FedEventSource(path, { lineEndingCharacter: '\n' });
    for (const name of ['message', ...events]) source.addEventListener(name, ({ data }) => onEvent(parse(data), name));
    const decoder = new TextDecoder();
    let text = '';
    try {
      for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
        keepAlive();
        text += decoder.decode(chunk.value, { stream: true });
        source.feed(text);
      }
    } finally {
      source.close();
    }
  }, limits);
