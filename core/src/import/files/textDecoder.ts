/** Browsers and Node already decode every encoding. Phones use the `.native` file. */
export function completeTextDecoder(): void {}
