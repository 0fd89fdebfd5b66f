import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';

const OrderNotUploaded = ({ message }) => {
  const navigation = useNavigation();
  return (
    <EmptyState icon={Clock} tone="warning" title="Not uploaded by the court yet" message={message}>
      <Button label="Go back" variant="soft" onPress={navigation.goBack} />
    </EmptyState>
  );
};

export default OrderNotUploaded;
