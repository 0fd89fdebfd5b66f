import Config from 'react-native-config';
import { version } from '../../package.json';

export const config = {
  apiUrl: Config.API_URL,
  appVersion: version,
  portalUrl: 'https://services.ecourts.gov.in/ecourtindia_v6/',
};
