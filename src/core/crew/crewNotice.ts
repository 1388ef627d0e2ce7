import { z } from 'zod';

import type { AlertText } from '../alarms/alert';

/** Why this phone has stopped watching a boat. */
export const crewNoticeSchema = z.object({
  reason: z.enum([
    'watch_ended',
    'primary_left',
    'premium_lapsed',
    'removed',
    'boat_deleted',
    'signed_out',
  ]),
  boatName: z.string(),
});

export type CrewNotice = z.infer<typeof crewNoticeSchema>;

export function describeCrewNotice({ reason, boatName }: CrewNotice): AlertText {
  const consequence = `This phone will not ring for ${boatName}.`;
  switch (reason) {
    case 'watch_ended':
      return {
        title: 'The anchor watch has ended',
        body: `Open Riding Light when ${boatName} next anchors, so that this phone can ring.`,
      };
    case 'primary_left':
      return { title: 'The skipper’s phone has stopped sharing the watch', body: consequence };
    case 'premium_lapsed':
      return { title: 'The skipper’s Premium has lapsed', body: consequence };
    case 'removed':
      return { title: 'This phone was removed from the crew', body: consequence };
    case 'boat_deleted':
      return { title: 'The skipper has deleted the boat', body: consequence };
    case 'signed_out':
      return { title: 'This phone has been signed out', body: consequence };
  }
}
