import type { Feature } from '../../http/feature';
import { block, blockedPeople, unblock } from './blocks';
import { decideReport, dismissReporter } from './decisions';
import { reportedItems } from './queue';
import { createReport } from './reports';
import { revokeModerator } from './roles';
import { reinstate, suspend, suspendedPeople } from './suspensions';

export const moderationFeature: Feature = {
  endpoints: [
    createReport,
    reportedItems,
    decideReport,
    dismissReporter,
    suspendedPeople,
    suspend,
    reinstate,
    blockedPeople,
    block,
    unblock,
  ],
  commands: [revokeModerator],
};
