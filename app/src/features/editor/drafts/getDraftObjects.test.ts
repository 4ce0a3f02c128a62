import { createObject } from "../model/EditorObject";
import { getDraftObjects } from "./getDraftObjects";

const FIELDS = [
  { name: "user", isPassword: false },
  { name: "pin", isPassword: true },
];
const [USER_VALUE, PIN_VALUE] = FIELDS.map(({ name }) =>
  createObject({ type: "formValue", payload: { fieldName: name, value: "a" } }),
);

function createState(objects) {
  return { fields: FIELDS, history: { objects }, savedObjects: [] };
}

test("a draft omits the value of a password field", () => {
  expect(getDraftObjects(createState([USER_VALUE, PIN_VALUE]))).toEqual([
    USER_VALUE,
  ]);
});

test("a password alone makes no draft", () => {
  expect(getDraftObjects(createState([PIN_VALUE]))).toBeNull();
});
