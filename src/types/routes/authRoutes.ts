export type AuthRoutes = {
  Passkeys: undefined;
};
