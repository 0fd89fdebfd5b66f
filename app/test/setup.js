import { jest } from '@jest/globals';
import { configure } from '@testing-library/react-native';
import { Platform, ReactNativeVersion } from 'react-native';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// On a slow machine, one screen can take longer to render than the default of a second.
configure({ asyncUtilTimeout: 30_000 });

// The preset reports version 1000, for which React Navigation falls back to a deprecated API.
Platform.constants.reactNativeVersion = ReactNativeVersion;
