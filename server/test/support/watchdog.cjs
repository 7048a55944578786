// Loaded into every thread of a watched server: reports and refuses each outgoing connection, and caps memory.
const { writeSync } = process.getBuiltinModule('node:fs');
const { Socket } = process.getBuiltinModule('node:net');

const MAX_BYTES = 3 * 1024 ** 3;

const connect = Socket.prototype.connect;
Socket.prototype.connect = function (...args) {
  const [target] = args.flat();
  // tsx talks to its parent over a local pipe.
  if (typeof target === 'string' || target.path) return connect.apply(this, args);
  writeSync(2, 'OUTGOING CONNECTION\n');
  throw new Error('The watchdog allows no connection.');
};

setInterval(() => {
  if (process.memoryUsage.rss() < MAX_BYTES) return;
  writeSync(2, 'OVER THE MEMORY CAP\n');
  process.kill(process.pid, 'SIGKILL');
}, 100).unref();
