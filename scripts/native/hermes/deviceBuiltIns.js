// The published Hermes VM is version 0.12. This file adds only what the app's newer Hermes has.
/* eslint-disable no-extend-native */

function getElementAt(index) {
  return this[index < 0 ? this.length + index : index];
}

if (!Array.prototype.at) {
  Object.defineProperty(Array.prototype, 'at', { value: getElementAt });
}

// Devices format dates through the operating system. Both runs use this neutral format.
globalThis.Intl ??= {};
globalThis.Intl.DateTimeFormat = class {
  format(date) {
    return date.toISOString();
  }
};
