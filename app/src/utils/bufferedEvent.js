/** Returns an event with one listener. The last value emitted without a listener goes to the next one that subscribes. */
export const createBufferedEvent = () => {
  let currentListener = null;
  let bufferedValues = [];

  return {
    emit: (value) => {
      if (currentListener) currentListener(value);
      else bufferedValues = [value];
    },
    subscribe: (listener) => {
      currentListener = listener;
      bufferedValues.splice(0).forEach((value) => listener(value));
      return () => {
        if (currentListener === listener) currentListener = null;
      };
    },
  };
};
