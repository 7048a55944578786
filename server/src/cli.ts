import { parseArgs } from 'node:util';

const USAGE = `Usage:
  notice-explainer serve                      Serve the app and its API on HOST:PORT (127.0.0.1:8080)
  notice-explainer explain FILE...            Explain one letter, from its photos or its PDF
      [--language xx] [--json]
  notice-explainer directory import FILE      Add legal help from a CSV or JSON file`;

/** Each command loads only what it needs: `explain` opens no database. */
async function run(args: string[]) {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      language: { type: 'string', default: 'en' },
      json: { type: 'boolean' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  const [command, ...rest] = positionals;
  if (values.help) return console.log(USAGE);
  if (command === 'serve' && !rest.length) return (await import('./services/command/serve')).serve();
  if (command === 'explain' && rest.length) return (await import('./services/command/explain')).explain(rest, values);
  if (command === 'directory' && rest[0] === 'import' && rest[1] && rest.length === 2)
    return (await import('./services/attorneys/command')).importDirectoryCommand(rest[1]);
  throw new Error(USAGE);
}

export async function main(args: string[]) {
  try {
    await run(args);
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
