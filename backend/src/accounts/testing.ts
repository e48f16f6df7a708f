import fs from 'node:fs';
import path from 'node:path';
import { PRIVATE_TEXT, type DomainTesting } from '../testing/domainTesting';
import { authorizeUrl, postForm, TEST_PASSWORD } from '../testing/signUp';
import { accountFolder } from './accountFolder';

export const accountsTesting: DomainTesting = {
  publicRoutes: [
    'GET /api/oauth/authorize',
    'POST /api/oauth/authorize',
    'POST /api/oauth/revoke',
    'POST /api/oauth/token',
  ],
  async fill({ server, accountId, tokens: { session } }) {
    // A sign-in left halfway keeps its code.
    await postForm(authorizeUrl(server.url, 'unused'), { email: session.email, password: TEST_PASSWORD });
    const folder = path.join(accountFolder(server.config, accountId), 'uploads');
    fs.mkdirSync(folder, { recursive: true });
    fs.writeFileSync(path.join(folder, 'note.txt'), PRIVATE_TEXT);
    return { ids: [accountId, session.deviceId] };
  },
};
