/** Returns `members`, completed on first access with `createMember(name)`. */
export function createStub<TMembers extends object>(
  members: TMembers,
  createMember: (name: string) => unknown = () => () => undefined,
): TMembers {
  return new Proxy(members, {
    // A JSI host object claims every property, and libraries recognize one by that.
    has: () => true,
    get(target, name) {
      const isProtocolProbe = typeof name === 'symbol' || /^(then|toJSON|\$\$|__)/.test(name);
      if (!isProtocolProbe && !(name in target)) Reflect.set(target, name, createMember(name));
      return Reflect.get(target, name);
    },
  });
}
