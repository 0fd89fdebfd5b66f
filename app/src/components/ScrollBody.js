import FormScrollView from './FormScrollView';
import { useBottomInset } from './useBottomInset';

const LAYOUTS = {
  form: { padding: 20, gap: 16 },
  list: { padding: 12, gap: 8 },
};

/** The scrolling content of a Screen, with the gutter and spacing of a form or of a list of cards. */
const ScrollBody = ({ layout = 'form', ...scrollViewProps }) => {
  const bottomInset = useBottomInset();
  const { padding, gap } = LAYOUTS[layout];
  const contentStyle = { flexGrow: 1, padding, gap, paddingBottom: padding + bottomInset };
  return <FormScrollView contentContainerStyle={contentStyle} {...scrollViewProps} />;
};

export default ScrollBody;
