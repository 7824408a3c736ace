import { common } from './common';
import { errors } from './errors';
import { trust } from './trust';

/** Every word that the interface shows. A translation is another object of this type. */
export const text = { common, errors, trust };
