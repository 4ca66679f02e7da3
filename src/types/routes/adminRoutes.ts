export type AdminRoutes = {
  Administration: undefined;
  Reports: undefined;
  /** `documentPath` names a post, comment, message or `members/{id}`. */
  ReportContent: { documentPath: string };
};
