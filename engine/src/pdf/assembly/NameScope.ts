/** Keeps the names of several excerpts apart. */
export class NameScope {
  private readonly usedNames = new Set<string>();

  /** Reserves `names`, and returns the replacement of each one that an earlier call reserved. */
  reserveNames(names: Iterable<string>): Map<string, string> {
    const distinctNames = [...new Set(names)];
    const clashingNames = distinctNames.filter((name) =>
      this.usedNames.has(name),
    );
    for (const name of distinctNames) this.usedNames.add(name);
    return new Map(
      clashingNames.map((name) => [name, this.allocateName(name)]),
    );
  }

  private allocateName(baseName: string): string {
    for (let counter = 2; ; counter++) {
      const name = `${baseName}_${counter}`;
      if (this.usedNames.has(name)) continue;
      this.usedNames.add(name);
      return name;
    }
  }
}
