import { setTimeout } from 'node:timers/promises';
import { setUpTestServer } from '../server/support/testServer';
import { defineContractSuite } from './contractSuite';

const server = setUpTestServer();

defineContractSuite(() => ({
  clientDefaults: { baseURL: server.url },
  async approveShare(shareId) {
    // Approvals within one millisecond are ordered by id, which is random.
    await setTimeout(2);
    await server.reviewShare(shareId, 'approve');
  },
  rejectShare: (shareId) => server.reviewShare(shareId, 'reject'),
}));
