// Makes react-native-web treat the phone frame as the window. An iframe would do the same, but would hide the app from page-level locators.
const phoneElement = document.getElementById('phone');

// `Dimensions` reads the sizes of the root element and the visual viewport.
const width = { get: () => phoneElement.clientWidth };
const height = { get: () => phoneElement.clientHeight };
Object.defineProperties(document.documentElement, { clientWidth: width, clientHeight: height });
Object.defineProperties(window.visualViewport, { width, height });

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
