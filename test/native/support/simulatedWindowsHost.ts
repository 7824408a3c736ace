import { createContext, runInContext } from 'node:vm';

import { createWebSocketModule } from '../../desktop/native/webSocketModule';

const DISPLAY_METRICS = { width: 1024, height: 768, scale: 1, fontScale: 1 };

/** The other modules that react-native-windows registers and the app loads. */
const INERT_MODULE_NAMES = [
  'AccessibilityInfo',
  'Appearance',
  'DeviceEventManager',
  'ImageLoader',
  'LinkingManager',
  'NativeAnimatedModule',
  'NativeReactNativeFeatureFlagsCxx',
  'Networking',
];

/** A method that `members` lacks does nothing. */
function createStub(members = {}) {
  return new Proxy(members, { get: (target, name) => target[name] ?? (() => undefined) });
}

function createConstantsModule(constants) {
  return createStub({ getConstants: () => constants });
}

/** Keeps the committed view tree in `host.rootNodes`, and counts direct updates of views. */
function createFabricUiManager(host) {
  const cloneNode = (node, props, children) => ({ props: { ...node.props, ...props }, children });
  return createStub({
    createNode: (tag, viewName, rootTag, props) => {
      host.viewNames.add(viewName);
      return { props, children: [] };
    },
    cloneNodeWithNewProps: (node, props) => cloneNode(node, props, [...node.children]),
    cloneNodeWithNewChildren: (node) => cloneNode(node, {}, []),
    cloneNodeWithNewChildrenAndProps: (node, props) => cloneNode(node, props, []),
    createChildSet: () => [],
    appendChild: (parent, child) => parent.children.push(child),
    appendChildToSet: (childSet, child) => childSet.push(child),
    completeRoot: (rootTag, childSet) => (host.rootNodes = childSet),
    setNativeProps: () => host.directUpdateCount++,
  });
}

function createNativeModules(host, endpoint, emitEvent) {
  return {
    ...Object.fromEntries(INERT_MODULE_NAMES.map((name) => [name, createStub()])),
    AppState: createConstantsModule({ initialAppState: 'active' }),
    DeviceInfo: createConstantsModule({ Dimensions: { windowPhysicalPixels: DISPLAY_METRICS } }),
    PlatformConstants: createConstantsModule({}),
    SourceCode: createConstantsModule({ scriptURL: 'file:///Bundle/index.windows.bundle' }),
    NativeMicrotasksCxx: { queueMicrotask },
    ExceptionsManager: createStub({ reportException: ({ message }) => host.errors.push(message) }),
    WebSocketModule: createWebSocketModule(emitEvent),
    SidehopHost: createStub({ startSidecar: async () => JSON.stringify(endpoint) }),
  };
}

function listTexts(nodes) {
  return nodes.flatMap(({ props, children }) => props?.text ?? listTexts(children));
}

/**
 * Runs a Windows bundle, connected to the sidecar at `endpoint`, on stand-ins for the globals that
 * the host installs. Unlike Jest, this has Metro's module resolution and inline requires.
 */
export function runWindowsBundle(bundleCode, endpoint) {
  const host = { rootNodes: [], viewNames: new Set(), errors: [], directUpdateCount: 0 };
  const callableModules = {};
  const emitEvent = (name, event) => callableModules.RCTDeviceEventEmitter().emit(name, event);
  const nativeModules = createNativeModules(host, endpoint, emitEvent);
  const context = createContext({
    RN$Bridgeless: true,
    RN$registerCallableModule: (name, getModule) => (callableModules[name] = getModule),
    __turboModuleProxy: (name) => nativeModules[name],
    nativeModuleProxy: nativeModules,
    nativeFabricUIManager: createFabricUiManager(host),
    nativePerformanceNow: () => performance.now(),
    requestAnimationFrame: (callback) => setTimeout(() => callback(performance.now()), 16),
    cancelAnimationFrame: clearTimeout,
    ...{ setTimeout, clearTimeout, setInterval, clearInterval },
  });

  runInContext(bundleCode, context);
  context.RN$AppRegistry.runApplication('Sidehop', { rootTag: 1, initialProps: {}, fabric: true });
  return Object.assign(host, { getText: () => listTexts(host.rootNodes).join(' ') });
}
