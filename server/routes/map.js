import { z } from 'zod';

import { mapQuery, originQuery, positionSchema } from '../../rules/index.js';
import { listMap, listMapClusters } from '../controllers/nearby/map.js';
import { shareLocation } from '../controllers/nearby/pins.js';
import { card, count, flag, id, listOf, point, shape } from './answers.js';

export const mapRoutes = {
  'PUT /me/location': {
    summary: 'Share my position. It is blurred on receipt, and kept only in live mode',
    access: 'riderSession',
    input: positionSchema,
    run: shareLocation,
  },
  'GET /map': {
    summary: 'Riders by the distance of their pin from `origin`, all or those of some `clusters`',
    input: mapQuery,
    answer: listOf(card.extend({ ...point, live: flag }), { origin: shape(point) }),
    itemsAreText: true,
    run: listMap,
  },
  'GET /map/clusters': {
    summary: 'Every rider on the map, counted in clusters. An id holds for this origin only',
    input: originQuery,
    answer: shape({
      origin: shape(point),
      clusters: z.array(shape({ id: count, ...point, riders: count, riderId: id })),
    }),
    run: listMapClusters,
  },
};
