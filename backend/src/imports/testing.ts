import { IMPORTS_PATH, type ImportPreview } from '@sugarhouse/core/imports/protocol';
import { PRIVATE_TEXT, type DomainTesting } from '../testing/domainTesting';

export const importsTesting: DomainTesting = {
  async fill({ call }) {
    const id = 'first-import';
    const file = {
      fileName: `${PRIVATE_TEXT}.csv`,
      content: btoa(`Date,Gallons,Note\n2020-03-01,40,${PRIVATE_TEXT}`),
    };
    const { fingerprint } = await call<ImportPreview>('POST', `${IMPORTS_PATH}/preview`, file);
    await call('POST', IMPORTS_PATH, { ...file, id, fingerprint });
    return { ids: [id] };
  },
};
