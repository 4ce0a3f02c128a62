const SECTOR_BYTES = 512;
const ENTRY_BYTES = 128;
const ALLOCATION_TABLE_SECTOR = 0xfffffffd;
const END_OF_CHAIN = 0xfffffffe;

/** Returns the container of .doc, .xls and password-protected Office files, with one empty stream. */
export function createCompoundFile(streamName) {
  const header = Buffer.alloc(SECTOR_BYTES).fill(0xff, 80);
  header.write("d0cf11e0a1b11ae1", "hex");
  header.writeUInt16LE(Math.log2(SECTOR_BYTES), 30);
  // The allocation table is sector 0, and the directory sector 1.
  header.writeUInt32LE(1, 44);
  header.writeUInt32LE(1, 48);
  header.writeUInt32LE(END_OF_CHAIN, 68);
  const allocationTable = Buffer.alloc(SECTOR_BYTES, 0xff);
  allocationTable.writeUInt32LE(ALLOCATION_TABLE_SECTOR, 0);
  allocationTable.writeUInt32LE(END_OF_CHAIN, 4);
  const directory = Buffer.alloc(SECTOR_BYTES);
  ["Root Entry", streamName].forEach((name, index) => {
    const nameBytes = directory.write(
      `${name}\0`,
      index * ENTRY_BYTES,
      "utf16le",
    );
    directory.writeUInt16LE(nameBytes, index * ENTRY_BYTES + 64);
  });
  return Buffer.concat([header, allocationTable, directory]);
}
