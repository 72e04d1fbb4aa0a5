/** 64 bits as text, from two FNV-style lanes. Hermes and pages served over plain HTTP have no crypto.subtle. */
export const hashOf = (...parts: Uint8Array[]): string => {
  let a = 0x811c9dc5;
  let b = 0x9e3779b9;
  for (const bytes of parts) {
    for (let i = 0; i < bytes.length; i++) {
      const byte = bytes[i]!;
      a = Math.imul(a ^ byte, 0x01000193);
      b = Math.imul(b ^ byte ^ (b >>> 15), 0x85ebca6b);
    }
  }
  return `${(a >>> 0).toString(36)}-${(b >>> 0).toString(36)}`;
};
