/** The loaded, gapless range of a list. */
export interface ListPage<TItem> {
  /** Newest first. An unchanged item keeps its identity. */
  items: TItem[];
  hasOlder: boolean;
  hasNewer: boolean;
  isLoadingOlder: boolean;
  isLoadingNewer: boolean;
}

export const EMPTY_LIST_PAGE: ListPage<never> = {
  items: [],
  hasOlder: false,
  hasNewer: false,
  isLoadingOlder: false,
  isLoadingNewer: false,
};
