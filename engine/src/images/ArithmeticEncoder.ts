/** ITU-T T.88, table E.1: the probability estimate of each state, and its successors. */
const PROBABILITIES = new Uint16Array([
  0x5601, 0x3401, 0x1801, 0x0ac1, 0x0521, 0x0221, 0x5601, 0x5401, 0x4801,
  0x3801, 0x3001, 0x2401, 0x1c01, 0x1601, 0x5601, 0x5401, 0x5101, 0x4801,
  0x3801, 0x3401, 0x3001, 0x2801, 0x2401, 0x2201, 0x1c01, 0x1801, 0x1601,
  0x1401, 0x1201, 0x1101, 0x0ac1, 0x09c1, 0x08a1, 0x0521, 0x0441, 0x02a1,
  0x0221, 0x0141, 0x0111, 0x0085, 0x0049, 0x0025, 0x0015, 0x0009, 0x0005,
  0x0001, 0x5601,
]);
const STATES_AFTER_LIKELY_BIT = new Uint8Array([
  1, 2, 3, 4, 5, 38, 7, 8, 9, 10, 11, 12, 13, 29, 15, 16, 17, 18, 19, 20, 21,
  22, 23, 24, 25, 26, 27, 28, 29, 30, 31, 32, 33, 34, 35, 36, 37, 38, 39, 40,
  41, 42, 43, 44, 45, 45, 46,
]);
const STATES_AFTER_UNLIKELY_BIT = new Uint8Array([
  1, 6, 9, 12, 29, 33, 6, 14, 14, 14, 17, 18, 20, 21, 14, 14, 15, 16, 17, 18,
  19, 19, 20, 21, 22, 23, 24, 25, 26, 27, 28, 29, 30, 31, 32, 33, 34, 35, 36,
  37, 38, 39, 40, 41, 42, 43, 46,
]);
/** In these states an unlikely bit becomes the likely one. */
const SWITCHING_STATES = [0, 6, 14];

const MIN_INTERVAL = 0x8000;
const CARRY_BIT = 0x8000000;
const END_MARKER = [0xff, 0xac];

/** The adaptive binary coder of JBIG2 (ITU-T T.88, annex E.2). */
export class ArithmeticEncoder {
  private readonly states: Uint8Array;
  private readonly likelyBits: Uint8Array;
  /** The first byte only receives a carry, and is not output. */
  private readonly bytes = [0];
  private interval = MIN_INTERVAL;
  private code = 0;
  private shiftsUntilByte = 12;

  constructor(contextCount: number) {
    this.states = new Uint8Array(contextCount);
    this.likelyBits = new Uint8Array(contextCount);
  }

  encodeBit(context: number, bit: number): void {
    const state = this.states[context]!;
    const probability = PROBABILITIES[state]!;
    const isLikely = bit === this.likelyBits[context];
    this.interval -= probability;
    // The larger part of the interval always goes to the likely bit.
    if (this.interval >= probability === isLikely) this.code += probability;
    else this.interval = probability;
    if (isLikely && this.interval >= MIN_INTERVAL) return;

    const nextStates = isLikely
      ? STATES_AFTER_LIKELY_BIT
      : STATES_AFTER_UNLIKELY_BIT;
    this.states[context] = nextStates[state]!;
    if (!isLikely && SWITCHING_STATES.includes(state))
      this.likelyBits[context] = bit;
    this.renormalize();
  }

  finish(): Uint8Array {
    const upperBound = this.code + this.interval;
    this.code |= 0xffff;
    if (this.code >= upperBound) this.code -= MIN_INTERVAL;
    for (let byteIndex = 0; byteIndex < 2; byteIndex++) {
      this.code <<= this.shiftsUntilByte;
      this.emitByte();
    }
    if (this.bytes.at(-1) === 0xff) this.bytes.pop();
    this.bytes.push(...END_MARKER);
    return Uint8Array.from(this.bytes).subarray(1);
  }

  private renormalize(): void {
    do {
      this.interval <<= 1;
      this.code <<= 1;
      if (--this.shiftsUntilByte === 0) this.emitByte();
    } while (this.interval < MIN_INTERVAL);
  }

  /** A byte after 0xff holds seven bits, so that a carry never goes further back. */
  private emitByte(): void {
    const { bytes } = this;
    const lastIndex = bytes.length - 1;
    if (bytes[lastIndex] !== 0xff && this.code >= CARRY_BIT) {
      bytes[lastIndex]!++;
      this.code &= CARRY_BIT - 1;
    }
    this.shiftsUntilByte = bytes[lastIndex] === 0xff ? 7 : 8;
    const remainingBitCount = 27 - this.shiftsUntilByte;
    bytes.push(this.code >>> remainingBitCount);
    this.code &= (1 << remainingBitCount) - 1;
  }
}
