import { createFakeServer } from '../fake/createFakeServer';
import { BIRD_NAMES } from '../server/support/birds';
import { defineContractSuite } from './contractSuite';

defineContractSuite(() => {
  const { adapter, store } = createFakeServer({ birdNames: BIRD_NAMES });
  return {
    clientDefaults: { adapter },
    approveShare: (shareId) => store.approveShare(shareId),
    rejectShare: (shareId) => store.rejectShare(shareId),
  };
});
