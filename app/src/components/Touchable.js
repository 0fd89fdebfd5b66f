import { Pressable, StyleSheet } from 'react-native';

/** The base of every control: a button role, with pressed and disabled states. */
const Touchable = ({ style, role = 'button', disabled, ...pressableProps }) => (
  <Pressable
    role={role}
    disabled={disabled}
    style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});

export default Touchable;
