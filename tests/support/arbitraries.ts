import fc from "fast-check";

/** Generates text made of `fragments`, which reaches more branches of a parser than random characters do. */
export function createTextArbitrary(fragments) {
  return fc
    .array(fc.constantFrom(...fragments), { maxLength: 30 })
    .map((parts) => parts.join(""));
}

/** Generates proper prefixes of `bytes`. */
export function createTruncationArbitrary(bytes) {
  return fc
    .nat(bytes.length - 1)
    .map((length) => Uint8Array.from(bytes.subarray(0, length)));
}

/** Generates copies of `bytes` in which up to eight bytes are overwritten. */
export function createMutationArbitrary(bytes) {
  const mutation = fc.tuple(fc.nat(bytes.length - 1), fc.nat(255));
  return fc.array(mutation, { minLength: 1, maxLength: 8 }).map((mutations) => {
    const copy = Uint8Array.from(bytes);
    for (const [offset, value] of mutations) copy[offset] = value;
    return copy;
  });
}
