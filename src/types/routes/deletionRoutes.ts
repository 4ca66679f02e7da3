export type DeletionRoutes = {
  DataDeletion: undefined;
  DeletionRequests: undefined;
};
