// Loaded into every thread of a watched server: reports and refuses each way out, caps memory, and crashes on demand.
const { Socket: Datagrams } = process.getBuiltinModule('node:dgram');
const { writeSync } = process.getBuiltinModule('node:fs');
const { Socket } = process.getBuiltinModule('node:net');
const { isMainThread } = process.getBuiltinModule('node:worker_threads');

const MAX_BYTES = 3 * 1024 ** 3;

function refuse() {
  writeSync(2, 'OUTGOING CONNECTION\n');
  throw new Error('The watchdog allows no connection.');
}

const connect = Socket.prototype.connect;
Socket.prototype.connect = function (...args) {
  const [target] = args.flat();
  // tsx talks to its parent over a local pipe.
  return typeof target === 'string' || target.path ? connect.apply(this, args) : refuse();
};
Datagrams.prototype.send = refuse;

setInterval(() => {
  if (process.memoryUsage.rss() < MAX_BYTES) return;
  writeSync(2, 'OVER THE MEMORY CAP\n');
  process.kill(process.pid, 'SIGKILL');
}, 100).unref();

// Text on the standard input makes every reading worker die of an error with that message.
const crashes = new BroadcastChannel('crashes');
if (isMainThread) process.stdin.on('data', (text) => crashes.postMessage(String(text))).unref();
crashes.onmessage = async ({ data }) => {
  if ((await import('piscina')).isWorkerThread) throw new Error(data);
};
crashes.unref();
