import { Linking } from 'react-native';
import { calendar } from './calendar';
import { camera } from './camera';
import { config } from './config';
import { database } from './database';
import DateTimePicker from './DateTimePicker';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { fileTransfers } from './fileTransfers';
import { createLinks } from './links';
import { network } from './network';
import { notifications } from './notifications';
import { passkeys } from './passkeys';
import { pdfBuilder } from './pdfBuilder';
import PdfView from './PdfView';
import { pushGateway } from './pushGateway';
import { secureStorage } from './secureStorage';
import { settingsStorage } from './settingsStorage';
import { shareSheet } from './shareSheet';
import WebView from './WebView';

/**
 * The phone's capabilities. A call that the user cancels resolves to null, and one that lacks its permission rejects with
 * `PermissionDeniedError`. Each `path` is relative to the app's files directory.
 */
export const device = {
  calendar,
  camera,
  config,
  database,
  documentPicker,
  files: { ...files, ...fileTransfers },
  links: createLinks(Linking),
  network,
  notifications,
  openWebSocket: (url, protocols) => new WebSocket(url, protocols),
  passkeys,
  pdfBuilder,
  pushGateway,
  secureStorage,
  settingsStorage,
  shareSheet,
  views: { DateTimePicker, PdfView, WebView },
};
