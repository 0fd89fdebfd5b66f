import { config } from './config';
import { database } from './database';
import { network } from './network';
import { secureStorage } from './secureStorage';
import { settingsStorage } from './settingsStorage';

export const device = { config, database, network, secureStorage, settingsStorage };
