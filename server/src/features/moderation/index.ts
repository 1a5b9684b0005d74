import type { Feature } from '../../http/feature';
import { block, blockedPeople, unblock } from './blocks';
import { decideReport, reportedItems } from './queue';
import { createReport } from './reports';
import { reinstate, suspend, suspendedPeople } from './suspensions';

export const moderationFeature: Feature = {
  endpoints: [
    createReport,
    reportedItems,
    decideReport,
    suspendedPeople,
    suspend,
    reinstate,
    blockedPeople,
    block,
    unblock,
  ],
};
