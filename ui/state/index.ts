export * from './engine';
export {
  useSetVisibleTransferId,
  useTransfers,
  useVisibleTransferId,
  type Transfer,
} from './transfers';
export * from './usePermission';
export * from './useToast';
