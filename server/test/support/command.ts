// The `notice-explainer` command, run from its source.
import { main } from '../../src/cli';

await main(process.argv.slice(2));
