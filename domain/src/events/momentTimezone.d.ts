/** The package's entry without zone data has no type declarations of its own. */
declare module 'moment-timezone/moment-timezone' {
  export { default } from 'moment-timezone';
}
