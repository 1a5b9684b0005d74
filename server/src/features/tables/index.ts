import type { Feature } from '../../http/feature';
import { addGuest, changeGuest, removeGuest } from './guests';
import { changeTable, dropEndedTables, endTable, renewTableCode, startTable } from './hosting';
import { askToJoin, giveSeat, previewTable, removeSeat } from './joining';
import { offerMeals } from './news';
import { tablePlaces } from './places';
import { getTable, ownTables } from './view';
import { choosePlace, voteForPlace, withdrawVote } from './votes';
import { tableWorthATry } from './worth-a-try';

export const tablesFeature: Feature = {
  endpoints: [
    ownTables,
    startTable,
    getTable,
    changeTable,
    endTable,
    renewTableCode,
    previewTable,
    askToJoin,
    giveSeat,
    removeSeat,
    addGuest,
    changeGuest,
    removeGuest,
    tablePlaces,
    tableWorthATry,
    voteForPlace,
    withdrawVote,
    choosePlace,
  ],
  jobs: [
    { name: 'offer-meals', cron: '*/15 * * * *', run: offerMeals },
    { name: 'drop-ended-tables', cron: '25 * * * *', run: dropEndedTables },
  ],
};
