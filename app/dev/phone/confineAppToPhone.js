/** Makes react-native-web treat `phoneElement` as the window. An iframe would do the same, but would hide the app from page-level locators. */
export const confineAppToPhone = (phoneElement) => {
  // `Dimensions` reads the size of the root element.
  Object.defineProperties(document.documentElement, {
    clientWidth: { get: () => phoneElement.clientWidth },
    clientHeight: { get: () => phoneElement.clientHeight },
  });

  // `Modal` appends its portal to the body.
  document.body.appendChild = (node) => phoneElement.appendChild(node);

  // The focus trap of an open `Modal` would take the focus from the control panel's fields.
  window.addEventListener(
    'focus',
    (event) => {
      if (event.target instanceof Element && !phoneElement.contains(event.target)) event.stopPropagation();
    },
    { capture: true }
  );
};
