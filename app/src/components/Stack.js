import { View } from 'react-native';

const ROW_STYLE = { flexDirection: 'row', alignItems: 'center' };
const FILL_STYLE = { flex: 1 };

/** Lays its children out in a column, or in a row, `gap` points apart. `fill` takes the parent's free space. */
const Stack = ({ gap = 0, horizontal = false, fill = false, style, ...viewProps }) => (
  <View style={[{ gap }, horizontal && ROW_STYLE, fill && FILL_STYLE, style]} {...viewProps} />
);

export default Stack;
