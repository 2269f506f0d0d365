import { pageQuery, searchQuery } from '../../rules/index.js';
import {
  listPasses,
  searchPlaces,
  searchResorts,
  showResort,
} from '../controllers/shared/resorts.js';
import { id, listOf, place, resort, shape, text } from './answers.js';

export const resortRoutes = {
  'GET /resorts': {
    summary: 'Search resorts, best match first',
    access: 'account',
    input: searchQuery,
    answer: listOf(resort),
    run: searchResorts,
  },
  'GET /resorts/:id': { summary: 'One resort', access: 'account', answer: resort, run: showResort },
  'GET /passes': {
    summary: 'Season passes',
    access: 'account',
    input: pageQuery,
    answer: listOf(shape({ id, name: text, season: text })),
    run: listPasses,
  },
  'GET /places': {
    summary: 'Search places for a fixed spot, nearer my home resort first',
    input: searchQuery,
    answer: listOf(place),
    run: searchPlaces,
  },
};
