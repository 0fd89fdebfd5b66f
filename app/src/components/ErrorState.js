import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { getErrorMessage } from '../services/errorMessages';
import Button from './Button';
import EmptyState from './EmptyState';

const ErrorState = ({ title, error, onRetry, children }) => (
  <EmptyState icon={TriangleAlert} tone="accent" title={title} message={getErrorMessage(error)}>
    <Button label="Retry" variant="soft" onPress={onRetry} />
    {children}
  </EmptyState>
);

export default ErrorState;
