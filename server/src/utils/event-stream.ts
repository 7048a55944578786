import { PassThrough } from 'node:stream';
import type { FastifyReply } from 'fastify';

/** Starts a reply of server-sent events with JSON data. The handler then returns `reply`. */
export function openEventStream(reply: FastifyReply) {
  const stream = new PassThrough();
  // The second header stops nginx from holding events back.
  void reply.type('text/event-stream; charset=utf-8').header('x-accel-buffering', 'no').send(stream);
  return {
    send(data: unknown, name?: string) {
      if (stream.writable) stream.write(`${name ? `event: ${name}\n` : ''}data: ${JSON.stringify(data)}\n\n`);
    },
    end: () => void stream.end(),
  };
}
