import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ApiError } from '../api/ApiError';
import AppProviders from '../AppProviders';
import ErrorBanner from './ErrorBanner';
import TextField from './TextField';

beforeEach(() => jest.clearAllMocks());

it('announces a field error once while the user types', () => {
  const { rerender } = render(<TextField label="Mobile" value="9" error="Enter 10 digits." />, { wrapper: AppProviders });

  rerender(<TextField label="Mobile" value="90" error="Enter 10 digits." />);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Enter 10 digits.']]);
});

it('announces the error of a failed action', () => {
  const error = new ApiError(400, { code: 'invalid_code', detail: 'That code is not right.' });

  render(<ErrorBanner error={error} />, { wrapper: AppProviders });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('That code is not right.');
});
