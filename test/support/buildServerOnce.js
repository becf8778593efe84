export { buildReleaseServer as setup } from '../../dev/serverProcess';
