import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

const WORKLET_HOOK =
  /^use(Animated(Style|Props|Reaction|ScrollHandler)|DerivedValue|FrameCallback)$/;
const GESTURE_CALLBACK = /^Gesture\..*\.on[A-Z]\w+$/s;
const WORKLET_PACKAGE = /^react-native-(reanimated|worklets)$/;
const COMMON_PREFIX = "@sheaf/common/";

const FUNCTION_TYPES = [
  "FunctionDeclaration",
  "FunctionExpression",
  "ArrowFunctionExpression",
];

function hasDirective(functionNode) {
  return functionNode.body.body?.[0]?.directive === "worklet";
}

/** Babel adds the directive to an inline callback of an animation hook or of a gesture. */
function isWorklet(functionNode, sourceCode) {
  const { callee } = functionNode.parent;
  const calleeText = callee ? sourceCode.getText(callee) : "";
  return (
    hasDirective(functionNode) ||
    WORKLET_HOOK.test(calleeText) ||
    (GESTURE_CALLBACK.test(calleeText) &&
      !calleeText.includes(".runOnJS(true)"))
  );
}

function isPlainFunction(declaration) {
  const node = declaration?.init ?? declaration;
  return (
    node?.type === "ClassDeclaration" ||
    (FUNCTION_TYPES.includes(node?.type) && !hasDirective(node))
  );
}

/** Returns undefined for a `specifier` that names a package. */
function resolveSourcePath(specifier, { cwd, filename }) {
  const basePath = specifier.startsWith(COMMON_PREFIX)
    ? path.join(cwd, "common/src", specifier.slice(COMMON_PREFIX.length))
    : path.resolve(filename, "..", specifier);
  return [`${basePath}.ts`, `${basePath}.tsx`].find(existsSync);
}

function findExport(filePath, name, { languageOptions: { parser } }) {
  return parser
    .parseForESLint(readFileSync(filePath, "utf8"), { filePath })
    .ast.body.flatMap(
      ({ declaration }) => declaration?.declarations ?? declaration ?? [],
    )
    .find(({ id }) => id?.name === name);
}

function isUnavailableOnUiThread({ type, node, parent }, context) {
  if (type !== "ImportBinding")
    return type !== "Parameter" && isPlainFunction(node);
  const filePath = resolveSourcePath(parent.source.value, context);
  return filePath
    ? isPlainFunction(findExport(filePath, node.imported?.name, context))
    : !WORKLET_PACKAGE.test(parent.source.value);
}

/** Returns the messageId for a variable that the worklet with `scope` captures, if it is unsafe. */
function findProblem({ identifier, resolved: variable }, scope, context) {
  const [definition] = variable.defs;
  const worklet = scope.block;
  if (identifier.range[0] < worklet.body.range[0]) return "defaultParameter";

  const isDeclaredLater =
    definition.type !== "Parameter" &&
    variable.scope.variableScope === scope.upper.variableScope &&
    definition.name.range[0] > worklet.range[1];
  if (isDeclaredLater) return "declaredLater";
  if (definition.node.init?.type === "NewExpression") return "classInstance";

  const isScheduled = identifier.parent.callee?.name === "scheduleOnRN";
  return !isScheduled && isUnavailableOnUiThread(definition, context)
    ? "notWorklet"
    : null;
}

/** A browser runs worklets as ordinary closures, so these faults appear only on a phone. */
export const workletRule = {
  meta: {
    type: "problem",
    messages: {
      notWorklet:
        '{{name}} is not a worklet: add the "worklet" directive, or pass it to scheduleOnRN.',
      declaredLater:
        "{{name}} is captured before its declaration, so it is undefined in the worklet.",
      defaultParameter:
        "{{name}} is undefined in a default parameter, which is evaluated before the closure is unpacked.",
      classInstance:
        "{{name}} is a class instance, which is not shared with the UI thread.",
    },
  },
  create: (context) => ({
    ":function"(node) {
      if (!isWorklet(node, context.sourceCode)) return;
      const scope = context.sourceCode.getScope(node);
      for (const reference of scope.through) {
        const { identifier, resolved, isValueReference } = reference;
        if (!isValueReference || !resolved?.defs.length) continue;
        const messageId = findProblem(reference, scope, context);
        if (messageId)
          context.report({ node: identifier, messageId, data: identifier });
      }
    },
  }),
};
