import type { FunctionComponent } from 'react';
import type { SvgProps } from 'react-native-svg';

import { getMonthIndex } from '@/domain/dates';

/** January first. */
const TREE_LOADERS = {
  datePalm: () => require('../../../assets/trees/01-date-palm.svg'),
  olive: () => require('../../../assets/trees/02-olive.svg'),
  fig: () => require('../../../assets/trees/03-fig.svg'),
  pomegranate: () => require('../../../assets/trees/04-pomegranate.svg'),
  lote: () => require('../../../assets/trees/05-lote.svg'),
  banana: () => require('../../../assets/trees/06-banana.svg'),
  coconut: () => require('../../../assets/trees/07-coconut.svg'),
  banyan: () => require('../../../assets/trees/08-banyan.svg'),
  trumpetTree: () => require('../../../assets/trees/09-trumpet-tree.svg'),
  mango: () => require('../../../assets/trees/10-mango.svg'),
  flameTree: () => require('../../../assets/trees/11-flame-tree.svg'),
  mangrove: () => require('../../../assets/trees/12-mangrove.svg'),
};

type TreeName = keyof typeof TREE_LOADERS;

export function loadMonthTree(isoDate: string): { name: TreeName; Image: FunctionComponent<SvgProps> } {
  const name = Object.keys(TREE_LOADERS)[getMonthIndex(isoDate)] as TreeName;
  return { name, Image: TREE_LOADERS[name]().default };
}
