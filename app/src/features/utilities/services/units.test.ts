import { units } from "../../../locales/en/units";
import { convertValue, getUnitIds, UNIT_CATEGORIES } from "./units";

test.each([
  ["length", 1, "mi", "km", 1.609344],
  ["area", 1, "acre", "m2", 4046.8564224],
  ["volume", 1, "imp gal", "L", 4.54609],
  ["mass", 1, "st", "lb", 14],
  ["temperature", -40, "C", "F", -40],
  ["temperature", 212, "F", "K", 373.15],
  ["speed", 10, "m/s", "km/h", 36],
  ["time", 1, "week", "min", 10_080],
  ["data", 1, "GiB", "MB", 1073.741824],
  ["pressure", 1, "atm", "hPa", 1013.25],
  ["energy", 100, "kcal", "kJ", 418.4],
])(
  "%s: %d %s in %s is %d",
  (category, value, fromUnitId, toUnitId, expected) => {
    expect(convertValue(value, { category, fromUnitId, toUnitId })).toBeCloseTo(
      expected,
      8,
    );
  },
);

test("32 °F is exactly 0 °C", () => {
  expect(
    convertValue(32, {
      category: "temperature",
      fromUnitId: "F",
      toUnitId: "C",
    }),
  ).toBe(0);
});

test.each(UNIT_CATEGORIES)(
  "every %s unit has a name and converts",
  (category) => {
    const unitIds = getUnitIds(category);
    const isUsable = (fromUnitId) =>
      units.names[fromUnitId] &&
      Number.isFinite(
        convertValue(1, { category, fromUnitId, toUnitId: unitIds[0] }),
      );

    expect(unitIds.filter(isUsable)).toEqual(unitIds);
  },
);
