import { z } from 'zod';
import { endpoint } from './endpoint';
import { idParams, latitude, longitude, typedText } from './fields';

export const MAX_PLACES = 30;
export const placeName = typedText(80);

export const placeSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  name: z.string(),
  lat: latitude,
  lon: longitude,
  /** The one place that follows the device. */
  isCurrent: z.boolean(),
  sortOrder: z.number().int(),
  timeZone: z.string(),
  /** The zone's offset now, for phones whose own table lacks the zone. */
  utcOffsetMin: z.number(),
  elevationM: z.number(),
});
export type Place = z.infer<typeof placeSchema>;

const placeMatchSchema = z.object({
  name: z.string(),
  /** "OK, United States" */
  region: z.string(),
  lat: latitude,
  lon: longitude,
  timeZone: z.string(),
});
export type PlaceMatch = z.infer<typeof placeMatchSchema>;

export const listPlaces = endpoint({
  method: 'GET',
  path: '/places',
  access: 'account',
  reply: z.array(placeSchema),
});

export const searchPlaces = endpoint({
  method: 'GET',
  path: '/places/search',
  access: 'account',
  query: z.object({ q: typedText(100) }),
  reply: z.array(placeMatchSchema),
});

/**
 * Without a name, the place is called after the nearest town.
 * With `isCurrent`, it moves the device's place instead of adding another.
 */
export const addPlace = endpoint({
  method: 'POST',
  path: '/places',
  access: 'account',
  body: z.object({
    name: placeName.optional(),
    lat: latitude,
    lon: longitude,
    isCurrent: z.boolean().optional(),
  }),
  reply: placeSchema,
});

export const reorderPlaces = endpoint({
  method: 'PUT',
  path: '/places/order',
  access: 'account',
  body: z.object({ ids: z.array(z.uuid()).max(MAX_PLACES + 1) }),
  reply: z.array(placeSchema),
});

export const getPlace = endpoint({
  method: 'GET',
  path: '/places/:id',
  access: 'account',
  params: idParams,
  reply: placeSchema,
});

export const renamePlace = endpoint({
  method: 'PATCH',
  path: '/places/:id',
  access: 'account',
  params: idParams,
  body: z.object({ name: placeName }),
  reply: placeSchema,
});

export const deletePlace = endpoint({
  method: 'DELETE',
  path: '/places/:id',
  access: 'account',
  params: idParams,
});
