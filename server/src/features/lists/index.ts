import { api } from '@food/core';
import { read } from '../../http/endpoint';
import type { Feature } from '../../http/feature';
import { contextOf } from '../../platform/services';
import { readEntries } from './read-entries';
import { getList, listCounts, ownLists } from './read-lists';
import { moveEntry, removeEntry, saveEntry } from './write-entries';
import { deleteList, forgetRemovals, renameList, restoreList, startList } from './write-lists';

export const listsFeature: Feature = {
  endpoints: [
    ownLists,
    listCounts,
    getList,
    startList,
    renameList,
    deleteList,
    restoreList,
    read(api.listEntries, (reading, { params, query }) => readEntries(reading, params.id, query)),
    saveEntry,
    removeEntry,
    moveEntry,
  ],
  jobs: [
    {
      name: 'forget-removed-lists',
      cron: '27 * * * *',
      run: (services) => forgetRemovals(contextOf(services)),
    },
  ],
};
