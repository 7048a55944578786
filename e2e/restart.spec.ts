import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addFiles, button, heading, HEARING, openHome } from './support/letters';
import { expect, test } from './support/test';
import { titleOf } from './support/wording';

// This test kills its server, so it has one of its own.
const PORT = String(Number(process.env.E2E_PORT ?? 8091) + 1);
test.use({ baseURL: `http://127.0.0.1:${PORT}` });

async function serve(DATA_DIR) {
  const server = spawn(process.execPath, ['bin/notice-explainer.js', 'serve'], {
    env: { ...process.env, PORT, DATA_DIR, LOG_LEVEL: 'silent' },
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  await once(server.stdout, 'data');
  return () => server.kill('SIGKILL') && once(server, 'exit');
}

test('a letter outlives kill -9 of the server in mid-explanation', async ({ page }) => {
  test.setTimeout(300_000);
  const dataDir = await mkdtemp(join(tmpdir(), 'notice-e2e-'));
  let kill = await serve(dataDir);
  try {
    const { words, core } = await openHome(page);
    await addFiles(page, words.home.upload, HEARING);
    const reading = page.waitForResponse(/\/explain$/);
    await button(page, words.capture.submit).click();
    await reading;
    await kill();
    await expect(heading(page, words.explanation.meaning)).toBeHidden();

    kill = await serve(dataDir);
    await page.goto('/letters');
    await expect(page.getByTestId('notices').getByTestId('notice-row')).toContainText(
      titleOf(core, 'court-hearing-master'),
      {
        timeout: 150_000,
      },
    );
  } finally {
    await kill();
    await rm(dataDir, { recursive: true });
  }
});
