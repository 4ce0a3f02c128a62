import { createNumberedPdf } from "../support/createPdf";
import { createRc4Pdf } from "../support/createRc4Pdf";
import { encryptPdf } from "../support/encryptPdf";
import { expect, test } from "../support/engineTest";
import { readPageTexts } from "../support/readPdf";

const CONFIRMED = { ownershipConfirmed: true };
const OLD = { password: "old-password" };

async function createLockedPdf() {
  return encryptPdf(await createNumberedPdf("A", 1), OLD.password);
}

for (const newPassword of ["abc12345", "contraseña 密码"]) {
  test(`protect encrypts with AES-256 revision 6 and the password "${newPassword}"`, async ({
    runTool,
  }) => {
    const { bytes } = await runTool(
      "protect",
      [await createNumberedPdf("A", 1)],
      { newPassword },
    );

    expect(bytes.toString("latin1")).toMatch(/\/AESV3[^]*\/R 6/);
    await expect(readPageTexts(bytes)).rejects.toThrow("No password given");
    expect(await readPageTexts(bytes, newPassword)).toEqual(["A1"]);
  });
}

test("protecting a locked file replaces its password", async ({ runTool }) => {
  const { bytes } = await runTool(
    "protect",
    [await createLockedPdf()],
    { newPassword: "abc12345" },
    OLD,
  );

  await expect(readPageTexts(bytes, OLD.password)).rejects.toThrow(
    "Incorrect Password",
  );
  expect(await readPageTexts(bytes, "abc12345")).toEqual(["A1"]);
});

for (const [code, options] of Object.entries({
  PASSWORD_TOO_SHORT: { newPassword: "qwxyz" },
  PASSWORD_TOO_LONG: { newPassword: "qwxyz".repeat(26) },
  PASSWORDS_DIFFER: { newPassword: "qwxyz1", repeatedPassword: "qwxyz2" },
})) {
  test(`protect fails with ${code}, without quoting the password`, async ({
    runTool,
  }) => {
    await expect(
      runTool("protect", [await createNumberedPdf("A", 1)], options),
    ).rejects.toMatchObject({
      code,
      message: expect.not.stringContaining("qwxyz"),
    });
  });
}

test("unlock removes the password", async ({ runTool }) => {
  const { bytes } = await runTool(
    "unlock",
    [await createLockedPdf()],
    CONFIRMED,
    OLD,
  );

  expect(bytes.toString("latin1")).not.toContain("/Encrypt");
  expect(await readPageTexts(bytes)).toEqual(["A1"]);
});

test("unlock removes a non-ASCII RC4 password", async ({ runTool }) => {
  const password = "contraseña";
  const input = await createRc4Pdf(["A1"], Buffer.from(password, "latin1"));

  const { bytes } = await runTool("unlock", [input], CONFIRMED, { password });

  expect(await readPageTexts(bytes)).toEqual(["A1"]);
});

test("a password opens its file when its accent is typed as a combining mark", async ({
  runTool,
}) => {
  const input = await encryptPdf(await createNumberedPdf("A", 1), "contraseña");

  const { bytes } = await runTool("unlock", [input], CONFIRMED, {
    password: "contrasen\u0303a",
  });

  expect(await readPageTexts(bytes)).toEqual(["A1"]);
});

test("unlock needs the ownership confirmation", async ({ runTool }) => {
  await expect(
    runTool("unlock", [await createLockedPdf()], {}, OLD),
  ).rejects.toMatchObject({ code: "OWNERSHIP_NOT_CONFIRMED" });
});

test("unlock needs the right password", async ({ runTool }) => {
  await expect(
    runTool("unlock", [await createLockedPdf()], CONFIRMED, {
      password: "wrong",
    }),
  ).rejects.toMatchObject({ code: "WRONG_PASSWORD" });
});

test("unlock says when a file has no password", async ({ runTool }) => {
  await expect(
    runTool("unlock", [await createNumberedPdf("A", 1)], CONFIRMED),
  ).rejects.toMatchObject({ code: "NOT_ENCRYPTED" });
});
