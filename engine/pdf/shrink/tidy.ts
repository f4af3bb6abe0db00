import { maxBy, memoize, partition } from 'es-toolkit';
import type { PDFDocument, PDFRawStream } from 'pdf-lib';

import { nameAt, valueAt } from '../rewrite/entries';
import { withoutMetadata } from './decodable';
import { dropUnused } from './dropUnused';
import { mergeDuplicates } from '../structure/mergeDuplicates';
import { packed } from './packStreams';
import { findPlacements, paperOf, type Placement } from './placements';
import { createSubstitute, reachableObjects } from '../structure/reachable';
import { isStream } from '../structure/streams';
import { drawnUnmeasured } from './unmeasured';

export interface PlacedPicture {
  original: PDFRawStream;
  placement: Placement;
  /** Puts a version of the picture into the document. */
  install(version: PDFRawStream): void;
}

/** A picture that is drawn at an unknown size is taken to cover the largest page, either way up. */
function assumedPlacement(document: PDFDocument): Placement {
  const papers = document.getPages().map(({ node }) => paperOf(node));
  const paper = maxBy(papers, ({ width, height }) => Math.max(width, height))!;
  const side = Math.max(paper.width, paper.height);
  return { width: side, height: side, page: 1, paper };
}

function tidied(picture: PDFRawStream): PDFRawStream {
  return packed(withoutMetadata(picture));
}

/** Does all the shrinking that loses nothing, and returns the pictures, for the kind that does. */
export function tidy(document: PDFDocument): PlacedPicture[] {
  mergeDuplicates(document);
  const { placements, followed } = findPlacements(document);
  dropUnused(document, placements);

  const substitute = createSubstitute(document);
  const objects = reachableObjects(document);
  const unmeasured = drawnUnmeasured(objects, followed);
  const streams = objects.filter(isStream);
  const [images, others] = partition(streams, ({ dict }) => nameAt(dict, 'Subtype') === 'Image');
  others.forEach((stream) => substitute(stream, packed(stream)));

  const masks = new Set(images.flatMap(({ dict }) => [valueAt(dict, 'SMask'), valueAt(dict, 'Mask')]));
  const tidiedOriginal = memoize(tidied);
  const assumed = assumedPlacement(document);

  function placementOf(picture: PDFRawStream): Placement {
    const seen = placements.get(picture) ?? assumed;
    if (!unmeasured.has(picture)) return seen;
    return { ...seen, width: Math.max(seen.width, assumed.width), height: Math.max(seen.height, assumed.height) };
  }

  return images
    .filter((image) => !masks.has(image))
    .map((original) => ({
      original,
      placement: placementOf(original),
      install: (version) => substitute(original, version === original ? tidiedOriginal(original) : tidied(version)),
    }));
}
