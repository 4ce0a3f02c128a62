import { workletRule } from "./workletRule.js";

/** A name is a static member such as `Object.groupBy`, or a method of any object. */
const RECENT_MEMBERS = [
  "Array.fromAsync",
  "Map.groupBy",
  "Math.sumPrecise",
  "Object.groupBy",
  "Promise.try",
  "Promise.withResolvers",
  "RegExp.escape",
  "Uint8Array.fromBase64",
  "difference",
  "getOrInsert",
  "getOrInsertComputed",
  "intersection",
  "isDisjointFrom",
  "isSubsetOf",
  "isSupersetOf",
  "symmetricDifference",
  "toBase64",
  "transferToFixedLength",
  "union",
];
const RECENT_GLOBALS = ["Float16Array", "Iterator", "Temporal"];

const HERMES_EXCLUSIONS = {
  members: [
    "Intl.DisplayNames",
    "Intl.ListFormat",
    "Intl.Locale",
    "Intl.PluralRules",
    "Intl.RelativeTimeFormat",
    "Intl.Segmenter",
    "formatToParts",
    "toSorted",
  ],
  globals: [
    "Buffer",
    "DOMParser",
    "WebAssembly",
    "Worker",
    "crypto",
    "document",
    "localStorage",
    "location",
    "navigator",
    "window",
  ],
};

const WEB_VIEW_EXCLUSIONS = {
  members: ["AbortSignal.any", "URL.canParse", "URL.parse", "context.filter"],
  globals: ["ImageDecoder", "SharedArrayBuffer", "requestIdleCallback"],
};

function restrictApis(runtimeName, { members, globals }) {
  const message = `It works in the browser preview, but cannot be relied on in ${runtimeName}.`;
  const toRestriction = (name) => {
    const [property, object] = name.split(".").reverse();
    // zod has its own `union` and `intersection`.
    return object
      ? { object, property, message }
      : { property, allowObjects: ["z"], message };
  };
  return {
    "no-restricted-properties": [
      "error",
      ...[...RECENT_MEMBERS, ...members].map(toRestriction),
    ],
    "no-restricted-globals": [
      "error",
      ...[...RECENT_GLOBALS, ...globals].map((name) => ({ name, message })),
    ],
  };
}

/** Rejects code that runs in Chromium and Node but fails on a phone. */
export const phoneRuntimeConfigs = [
  {
    files: ["{app,common}/src/**"],
    plugins: { sheaf: { rules: { worklets: workletRule } } },
    rules: {
      "sheaf/worklets": "error",
      ...restrictApis("Hermes", HERMES_EXCLUSIONS),
    },
  },
  {
    files: ["engine/src/**"],
    rules: restrictApis("the web view of iOS 16.4", WEB_VIEW_EXCLUSIONS),
  },
  {
    // It uses `toBase64` only where the web view has it.
    files: ["engine/src/webview/base64.ts"],
    rules: { "no-restricted-properties": "off" },
  },
];
