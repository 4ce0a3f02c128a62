import fc from "fast-check";
import {
  decodePageFrame,
  encodeHostScript,
  encodePageFrame,
  joinMessage,
  PAGE_RECEIVER_NAME,
} from "./framing";

const messages = fc.record({
  type: fc.constant("result"),
  id: fc.nat(),
  body: fc.record({
    name: fc.oneof(fc.asciiString(), fc.fullUnicodeString()),
    base64: fc.base64String(),
  }),
});

test("any message survives the frame from page to app", () => {
  fc.assert(
    fc.property(messages, (message) => {
      expect(decodePageFrame(encodePageFrame(message))).toEqual(message);
    }),
  );
});

test("any text stays data in the script from app to page", () => {
  fc.assert(
    fc.property(messages, (message) => {
      const receiveMessage = jest.fn(joinMessage);

      new Function(PAGE_RECEIVER_NAME, encodeHostScript(message))(
        receiveMessage,
      );

      expect(receiveMessage).toHaveReturnedWith(message);
    }),
  );
});
