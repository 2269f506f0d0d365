import { mapQuery, positionSchema } from '../../rules/index.js';
import { listMap } from '../controllers/map.js';
import { shareLocation } from '../controllers/pins.js';
import { card, flag, listOf, point, shape } from './answers.js';

export const mapRoutes = {
  'PUT /me/location': {
    summary: 'Share my position. It is blurred on receipt, and kept only in live mode',
    access: 'riderSession',
    input: positionSchema,
    run: shareLocation,
  },
  'GET /map': {
    summary: 'Riders by the distance of their pin from `origin`',
    input: mapQuery,
    answer: listOf(card.extend({ ...point, live: flag }), { origin: shape(point) }),
    itemsAreText: true,
    run: listMap,
  },
};
