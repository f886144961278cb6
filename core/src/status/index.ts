export { isOnline } from './availability';
