import { api } from '@food/core';
import { read, write } from '../../http/endpoint';
import type { Feature } from '../../http/feature';
import { logMeal } from './log-meal';
import { ownVotes } from './own-votes';

export const mealsFeature: Feature = {
  endpoints: [
    write(api.logMeal, (writing, { body }) => logMeal(writing, body)),
    read(api.ownVotes, async (reading, { params }) => ({
      votes: await ownVotes(reading, params.id),
    })),
  ],
};
