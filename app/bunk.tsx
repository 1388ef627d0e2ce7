export { BunkScreen as default } from '@features/bunk/BunkScreen';
