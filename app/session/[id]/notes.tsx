export { SessionNotesScreen as default } from '@features/session/SessionNotesScreen';
