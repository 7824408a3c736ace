// Starts the worker from source: on Node 20 a worker thread does not inherit its parent's
// TypeScript loader. The sidecar's build writes the bundle of `main.ts` under this file's name.
require('tsx/cjs');
require('./main.ts');
