// A server in a process of its own, for tests that kill it or need two. It prints its address.
import { startServer } from '../../src';
import { readSettings } from '../../src/utils/settings';
import { noReader } from './server';

console.log((await startServer(readSettings(process.env), noReader)).url);
