import { InputList } from "./InputList";

function getOrderAfterMove(file, targetIndex) {
  const list = new InputList({}, { maxInputs: 3 });
  list.store.setState({ inputs: ["A", "B", "C"] });
  list.moveInput(file, targetIndex);
  return list.store.getState().inputs.join("");
}

test.each([
  [2, "ACB"],
  [-1, "BAC"],
])("moving B to index %i gives %s", (targetIndex, expected) => {
  expect(getOrderAfterMove("B", targetIndex)).toBe(expected);
});

test("moving a file that a full list refused changes nothing", () => {
  expect(getOrderAfterMove("D", 0)).toBe("ABC");
});

test("the picker's copies of files that a full list refuses are deleted", async () => {
  const intake = { deleteTemporaryCopy: jest.fn() };
  const list = new InputList(intake, { maxInputs: 2 });
  list.store.setState({ inputs: ["A", "B"] });

  await list.addSources([{ name: "C" }, { name: "D" }]);

  expect(intake.deleteTemporaryCopy.mock.calls).toEqual([
    [{ name: "C" }],
    [{ name: "D" }],
  ]);
});
