import { common } from './common';
import { days } from './days';
import { errors } from './errors';
import { fileSelect } from './fileSelect';
import { receive } from './receive';
import { receivedFiles } from './receivedFiles';
import { send } from './send';
import { settings } from './settings';
import { startup } from './startup';
import { summary } from './summary';
import { transfer } from './transfer';
import { trust } from './trust';
import { welcome } from './welcome';

/** Every word that the interface shows. A translation is another object of this type. */
export const text = {
  common,
  days,
  errors,
  fileSelect,
  receive,
  receivedFiles,
  send,
  settings,
  startup,
  summary,
  transfer,
  trust,
  welcome,
};
