import { formatInstant } from '../utils/dates';

export const createPhotoName = () => `Photo ${formatInstant(Date.now(), 'YYYY-MM-DD HH.mm.ss')}.jpg`;
