import { difference } from 'es-toolkit';
import type { PDFContext, PDFDict, PDFObject } from 'pdf-lib';

import { dictAt, dictsAt, itemsAt, nameAt, setEntries } from '../rewrite/entries';
import type { MergeInput } from './MergeInput';

function hiddenLayers(properties: PDFDict, configuration = dictAt(properties, 'D')): PDFObject[] {
  return nameAt(configuration, 'BaseState') === 'OFF'
    ? difference(itemsAt(properties, 'OCGs'), itemsAt(configuration, 'ON'))
    : itemsAt(configuration, 'OFF');
}

/** Every file's layers, each shown or hidden as it was. */
export function mergeLayers(context: PDFContext, inputs: MergeInput[]): PDFObject | undefined {
  const layered = inputs.flatMap(({ catalog }) => dictAt(catalog, 'OCProperties') ?? []);
  if (layered.length < 2) return layered[0];

  // One file's alternative view leaves the other files' layers as they are.
  const alternatives = layered.flatMap((own) =>
    dictsAt(own, 'Configs').map((view) => {
      const hidden = layered.flatMap((properties) => hiddenLayers(properties, properties === own ? view : undefined));
      setEntries(view, { BaseState: undefined, ON: undefined, OFF: context.obj(hidden) });
      return view;
    }),
  );
  const joined = (key: string): PDFObject[] => layered.flatMap((properties) => itemsAt(dictAt(properties, 'D'), key));
  return context.obj({
    OCGs: layered.flatMap((properties) => itemsAt(properties, 'OCGs')),
    D: {
      OFF: layered.flatMap((properties) => hiddenLayers(properties)),
      ...Object.fromEntries(['Order', 'RBGroups', 'Locked', 'AS'].map((key) => [key, joined(key)])),
    },
    Configs: alternatives,
  });
}
