export * from './engine';
export {
  usePeerName,
  useSetVisibleTransferId,
  useTransfers,
  useVisibleTransferId,
  type Transfer,
} from './transfers';
export * from './useForegroundEffect';
export * from './usePermission';
export * from './useToast';
