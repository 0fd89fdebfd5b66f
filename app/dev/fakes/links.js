import { atom } from 'jotai';
import { createLinks } from '../../src/native/links';
import { prependItem } from '../previewStore';

export const openedLinksAtom = atom([]);

const recordLink = async (url) => prependItem(openedLinksAtom, { url });

export const links = createLinks({ openURL: recordLink, openSettings: () => recordLink('app-settings:') });
