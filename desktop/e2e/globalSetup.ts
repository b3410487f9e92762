export { buildLinuxApp as default } from '../scripts/buildDesktop';
