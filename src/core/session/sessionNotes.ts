import { z } from 'zod';

export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 2000;

function createTextSchema(maxLength: number) {
  return z.string().overwrite((text) => text.trim().slice(0, maxLength));
}

/** What the user writes about a session. An empty string means none. */
export const sessionNotesSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH),
  note: createTextSchema(MAX_NOTE_LENGTH),
});

export type SessionNotes = z.infer<typeof sessionNotesSchema>;

export const EMPTY_NOTES: SessionNotes = { name: '', note: '' };
