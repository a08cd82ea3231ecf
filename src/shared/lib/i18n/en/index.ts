import { backup } from './backup';
import { common } from './common';
import { deal } from './deal';
import { desk } from './desk';
import { legal } from './legal';
import { plus } from './plus';
import { results } from './results';
import { scenarios } from './scenarios';
import { settings } from './settings';
import { sync } from './sync';
import { tools } from './tools';

export const en = {
  ...common,
  ...deal,
  ...results,
  ...desk,
  ...scenarios,
  ...tools,
  ...plus,
  ...settings,
  ...sync,
  ...backup,
  ...legal,
};
