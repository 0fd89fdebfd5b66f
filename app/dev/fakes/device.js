import { version } from '../../package.json';
import { database } from './database';
import { network } from './network';
import { createStorage } from './storage';

const apiUrl = `${location.origin}/api`;

export const device = {
  config: { apiUrl, appVersion: version, portalUrl: `${apiUrl}/dev/portal/` },
  database,
  network,
  secureStorage: createStorage('secure'),
  settingsStorage: createStorage('settings'),
};
