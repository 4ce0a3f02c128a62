import { convert, type Time, type Unit } from "convert";

/** `amount` of `unit`, per `timeUnit` for a speed. */
interface UnitDefinition {
  unit: Unit;
  amount?: number;
  timeUnit?: Time;
}

function defineUnits(...units: Unit[]): Record<string, UnitDefinition> {
  return Object.fromEntries(units.map((unit) => [unit, { unit }]));
}

/** Units by category and id. The first two of a category are its default pair. */
const UNITS = {
  length: defineUnits("m", "ft", "mm", "cm", "km", "in", "yd", "mi", "nmi"),
  area: defineUnits(
    "m2",
    "sq ft",
    "cm2",
    "ha",
    "km2",
    "sq in",
    "sq yd",
    "acre",
    "sq mi",
  ),
  volume: defineUnits(
    "L",
    "gal",
    "mL",
    "m3",
    "tsp",
    "tbsp",
    "fl oz",
    "cup",
    "pt",
    "imp gal",
  ),
  mass: defineUnits("kg", "lb", "mg", "g", "t", "oz", "st"),
  temperature: defineUnits("C", "F", "K"),
  speed: {
    "km/h": { unit: "km", timeUnit: "h" },
    mph: { unit: "mi", timeUnit: "h" },
    "m/s": { unit: "m", timeUnit: "s" },
    "ft/s": { unit: "ft", timeUnit: "s" },
    kn: { unit: "nmi", timeUnit: "h" },
  },
  time: defineUnits("h", "min", "ms", "s", "d", "week", "year"),
  data: defineUnits(
    "GB",
    "MB",
    "bits",
    "Mb",
    "B",
    "kB",
    "TB",
    "KiB",
    "MiB",
    "GiB",
  ),
  pressure: {
    ...defineUnits("bar", "psi", "Pa", "hPa", "kPa", "atm"),
    mmHg: { unit: "Pa", amount: 133.322387415 },
  },
  energy: {
    kcal: { unit: "J", amount: 4184 },
    ...defineUnits("kJ", "J", "Wh", "kWh"),
    cal: { unit: "J", amount: 4.184 },
    BTU: { unit: "J", amount: 1055.05585262 },
  },
} satisfies Record<string, Record<string, UnitDefinition>>;

export type UnitCategory = keyof typeof UNITS;

export const UNIT_CATEGORIES = Object.keys(UNITS) as UnitCategory[];

export interface UnitPair {
  category: UnitCategory;
  fromUnitId: string;
  toUnitId: string;
}

export function getUnitIds(category: UnitCategory): string[] {
  return Object.keys(UNITS[category]);
}

export function getDefaultUnitPair(category: UnitCategory): UnitPair {
  const [fromUnitId = "", toUnitId = ""] = getUnitIds(category);
  return { category, fromUnitId, toUnitId };
}

function getFactor({ amount = 1, timeUnit = "s" }: UnitDefinition): number {
  return amount / convert(1, timeUnit).to("s");
}

export function convertValue(
  value: number,
  { category, fromUnitId, toUnitId }: UnitPair,
): number {
  const units: Record<string, UnitDefinition> = UNITS[category];
  const [from, to] = [units[fromUnitId], units[toUnitId]];
  if (!from || !to)
    throw new Error(
      `category ${category} lacks unit "${fromUnitId}" or "${toUnitId}"`,
    );
  const result =
    convert(value * getFactor(from), from.unit).to(to.unit) / getFactor(to);
  // The offsets of temperature scales leave a rounding residue, as in 32 °F = 5.7e-14 °C.
  return category === "temperature" ? Number(result.toFixed(9)) : result;
}
