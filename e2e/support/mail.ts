import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from './test';

const MAIL_DIRECTORY = 'build/e2e-data/mail';

function findCodeMail(recipient) {
  return readdirSync(MAIL_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => JSON.parse(readFileSync(path.join(MAIL_DIRECTORY, fileName), 'utf8')))
    .findLast((mail) => mail.recipient === recipient && mail.subject.includes('code'));
}

/** Waits for the dev server to write a mail with a code to `recipient`, and returns the code. */
export async function waitForEmailCode(recipient) {
  await expect.poll(() => findCodeMail(recipient)).toBeDefined();
  return findCodeMail(recipient).body.match(/^\d+$/m)[0];
}
