export { formatCount } from '../text/plural';
export * from './days';
export * from './details';
export * from './isolateName';
export * from './quantities';
