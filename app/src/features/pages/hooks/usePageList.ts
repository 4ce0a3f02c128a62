import type { InputFile } from "@sheaf/common/model/files";
import { useReducer, type Dispatch } from "react";
import {
  createPageList,
  reducePageList,
  type PageListAction,
  type PageListState,
} from "../model/pageList";

export interface PageList extends PageListState {
  file: InputFile;
  dispatch: Dispatch<PageListAction>;
}

export function usePageList(
  file: InputFile,
  initialIndexes?: readonly number[],
): PageList {
  const [state, dispatch] = useReducer(
    reducePageList,
    file.pageCount ?? 0,
    (pageCount) => createPageList(pageCount, initialIndexes),
  );
  return { ...state, file, dispatch };
}
