// The package has no types. Its other name, `punycode`, resolves to Node's deprecated module.
declare module 'punycode.js' {
  const punycode: Record<'toASCII' | 'toUnicode', (domainOrEmail: string) => string>;
  export default punycode;
}
