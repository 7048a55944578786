export { understand } from './services/understand';
export { secretSpots } from './services/understand/access-codes';
