import axios from 'axios';

/** The server's dev endpoints. They are proxied outside `/api`, so they work while the phone is offline. */
export const devApi = axios.create({ baseURL: '/dev' });
