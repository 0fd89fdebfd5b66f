/** Returns the `fieldNames` of `object` whose value is defined. */
export const pickFields = (object, fieldNames) =>
  Object.fromEntries(fieldNames.filter((name) => object[name] !== undefined).map((name) => [name, object[name]]));
