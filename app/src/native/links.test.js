import { Platform } from 'react-native';
import { createLinks } from './links';

const openURL = jest.fn();
const links = createLinks({ openURL });

it.each([
  ['android', 'sms:+919000000001?body=448%2F2022%20%26%209'],
  ['ios', 'sms:+919000000001&body=448%2F2022%20%26%209'],
])('opens an SMS draft on %s', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await links.openSms('9000000001', '448/2022 & 9');

  expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
});

it.each([
  [undefined, 'https://wa.me/919100000001'],
  ['Court #2', 'https://wa.me/919100000001?text=Court%20%232'],
])('opens WhatsApp with the text %s', async (text, expectedUrl) => {
  await links.openWhatsApp('9100000001', text);

  expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
});
