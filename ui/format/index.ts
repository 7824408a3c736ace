export { formatCount } from '../text/plural';
export * from './details';
export * from './quantities';
