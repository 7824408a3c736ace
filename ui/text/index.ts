import { common } from './common';
import { days } from './days';
import { errors } from './errors';
import { receive } from './receive';
import { receivedFiles } from './receivedFiles';
import { settings } from './settings';
import { trust } from './trust';

/** Every word that the interface shows. A translation is another object of this type. */
export const text = { common, days, errors, receive, receivedFiles, settings, trust };
