import Clock from 'lucide-react-native/icons/clock';
import Button from './Button';
import EmptyState from './EmptyState';

const OrderNotUploaded = ({ onRetry }) => (
  <EmptyState
    icon={Clock}
    tone="warning"
    title="Not uploaded by the court yet"
    message="The order is listed, but its PDF can take a few days to follow.">
    <Button label="Check again" variant="soft" onPress={onRetry} />
  </EmptyState>
);

export default OrderNotUploaded;
