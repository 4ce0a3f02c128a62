import type { ToolError } from "@sheaf/common/errors/ToolError";
import type { InputFile } from "@sheaf/common/model/files";
import type { SearchMatch } from "@sheaf/common/queries/textQueries";
import {
  getMatchKey,
  SENSITIVE_PATTERNS,
  type SearchTarget,
  type SensitivePattern,
} from "@sheaf/common/tools/privacy/redactTool";
import { useMemo, useState } from "react";
import { useScanRecognition, type ScanRecognition } from "./useScanRecognition";
import { useSearches, type Search } from "./useSearches";

/** What the user marks by searching. */
export interface TextMarks {
  typedText: string;
  /** The typed text, the terms added before it, then the chosen suggestions. */
  activeSearches: Search[];
  /** The distinct matches of `activeSearches`. */
  matches: SearchMatch[];
  /** The patterns that the file has and the user has not chosen. */
  suggestions: { pattern: SensitivePattern; matchCount: number }[];
  keptMatchKeys: ReadonlySet<string>;
  /** Empty until one search has covered the whole file. */
  scannedPageIndexes: number[];
  recognition: ScanRecognition;
  error: ToolError | undefined;
  retry(): void;
  setTypedText(text: string): void;
  /** Keeps the typed text as a term, and clears the field for another. */
  addTypedTerm(): void;
  addPattern(pattern: SensitivePattern): void;
  removeTarget(target: SearchTarget): void;
  toggleMatch(match: SearchMatch): void;
}

function listDistinctMatches(searches: readonly Search[]): SearchMatch[] {
  const matches = searches.flatMap((search) => search.matches);
  return [
    ...new Map(matches.map((match) => [getMatchKey(match), match])).values(),
  ];
}

export function useTextMarks(file: InputFile): TextMarks {
  const [typedText, setTypedText] = useState("");
  const [addedTerms, setAddedTerms] = useState<string[]>([]);
  const [patterns, setPatterns] = useState<SensitivePattern[]>([]);
  const [keptMatchKeys, setKeptMatchKeys] = useState(new Set<string>());
  const recognition = useScanRecognition(file);

  const typedTerm = typedText.trim();
  const terms = useMemo(
    () => [...new Set([typedTerm, ...addedTerms])].filter(Boolean),
    [typedTerm, addedTerms],
  );
  const targets = useMemo(
    () => [
      ...terms.map((term) => ({ term })),
      ...SENSITIVE_PATTERNS.map((pattern) => ({ pattern })),
    ],
    [terms],
  );
  const { searches, error, retry } = useSearches(
    file,
    targets,
    recognition.recognizedPageIndexes,
  );
  const activeSearches = useMemo(
    () =>
      searches.filter(
        ({ target }) => "term" in target || patterns.includes(target.pattern),
      ),
    [searches, patterns],
  );
  const matches = useMemo(
    () => listDistinctMatches(activeSearches),
    [activeSearches],
  );

  return {
    typedText,
    matches,
    activeSearches,
    suggestions: searches.flatMap(({ target, matches }) =>
      "pattern" in target &&
      matches.length > 0 &&
      !patterns.includes(target.pattern)
        ? { pattern: target.pattern, matchCount: matches.length }
        : [],
    ),
    keptMatchKeys,
    scannedPageIndexes:
      searches.find(({ isDone }) => isDone)?.scannedPageIndexes ?? [],
    recognition,
    error,
    retry,
    setTypedText,
    addTypedTerm() {
      setAddedTerms(terms);
      setTypedText("");
    },
    addPattern: (pattern) => setPatterns([...patterns, pattern]),
    removeTarget(target) {
      if ("pattern" in target)
        return setPatterns(
          patterns.filter((pattern) => pattern !== target.pattern),
        );
      setAddedTerms(addedTerms.filter((term) => term !== target.term));
      if (target.term === typedTerm) setTypedText("");
    },
    toggleMatch(match) {
      const keys = new Set(keptMatchKeys);
      if (!keys.delete(getMatchKey(match))) keys.add(getMatchKey(match));
      setKeptMatchKeys(keys);
    },
  };
}

export function getUnsearchedPageIndexes({
  scannedPageIndexes,
  recognition,
}: TextMarks): number[] {
  return recognition.recognizedPageIndexes.length > 0 ? [] : scannedPageIndexes;
}
