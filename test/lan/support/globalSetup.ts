export { assertLanRequirements as setup } from '@sidehop/dev/lan/requirements';
