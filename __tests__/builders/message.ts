export { buildMessage } from '../../dev/seed/buildMessage';
