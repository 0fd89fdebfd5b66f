import { Platform } from 'react-native';

const COUNTRY_CODE = '91';

/** `linking` has the interface of React Native's `Linking`. Each `mobile` is ten digits. */
export const createLinks = (linking) => ({
  openDialer: (mobile) => linking.openURL(`tel:+${COUNTRY_CODE}${mobile}`),
  openSms: (mobile, text) => {
    const separator = Platform.OS === 'ios' ? '&' : '?';
    return linking.openURL(`sms:+${COUNTRY_CODE}${mobile}${separator}body=${encodeURIComponent(text)}`);
  },
  openWhatsApp: (mobile, text) => {
    const query = text ? `?text=${encodeURIComponent(text)}` : '';
    return linking.openURL(`https://wa.me/${COUNTRY_CODE}${mobile}${query}`);
  },
  openSettings: () => linking.openSettings(),
});
