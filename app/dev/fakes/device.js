import { version } from '../../package.json';
import { calendar } from './calendar';
import { camera } from './camera';
import { database } from './database';
import DateTimePicker from './DateTimePicker';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { fileTransfers } from './fileTransfers';
import { links } from './links';
import { network } from './network';
import { notifications } from './notifications';
import { passkeys } from './passkeys';
import { pdfBuilder } from './pdfBuilder';
import PdfView from './PdfView';
import { pushGateway } from './pushGateway';
import { shareSheet } from './shareSheet';
import { createStorage } from './storage';
import WebView from './WebView';

const apiUrl = `${location.origin}/api`;

/** Browser fakes with the interface of `src/native/device.js`. */
export const device = {
  calendar,
  camera,
  config: { apiUrl, appVersion: version, portalUrl: `${apiUrl}/dev/portal/` },
  database,
  documentPicker,
  files: { ...files, ...fileTransfers },
  links,
  network,
  notifications,
  openWebSocket: (url, protocols) => new WebSocket(url, protocols),
  passkeys,
  pdfBuilder,
  pushGateway,
  secureStorage: createStorage('secure'),
  settingsStorage: createStorage('settings'),
  shareSheet,
  views: { DateTimePicker, PdfView, WebView },
};
