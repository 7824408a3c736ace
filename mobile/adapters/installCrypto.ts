import { install } from 'react-native-quick-crypto';

// node-forge seeds its generator from `Math.random` unless a global `crypto` exists when it loads,
// so the entry point imports this module first.
install();
