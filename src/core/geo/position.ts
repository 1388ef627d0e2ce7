import { z } from 'zod';

export const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

/** WGS 84 coordinates in degrees. */
export type Position = z.infer<typeof positionSchema>;

/** Planar displacement from an origin position. */
export interface Offset {
  eastM: number;
  northM: number;
}
