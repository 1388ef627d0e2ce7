import { z } from 'zod';

/** Covariance of planar vectors, with x to the east and y to the north. */
export const covarianceSchema = z.object({ xx: z.number(), yy: z.number(), xy: z.number() });

type Covariance = z.infer<typeof covarianceSchema>;

/** Standard deviation in the direction of least spread. */
export function getMinorDeviation({ xx, yy, xy }: Covariance): number {
  return Math.sqrt(Math.max(0, (xx + yy) / 2 - Math.hypot((xx - yy) / 2, xy)));
}
