import { kml } from '@tmcw/togeojson';
import { DOMParser, type Document, type Element } from '@xmldom/xmldom';
import { shapesOfFeature } from './geoJson';
import { MapFileError, type FileContents, type FileHeights, type Shape } from './shapes';

const childrenOf = (parent: Element | undefined, name: string): Element[] =>
  Array.from(parent?.childNodes ?? []).filter((child): child is Element => child.localName === name);

const textOf = (parent: Element | undefined, name: string): string | undefined =>
  childrenOf(parent, name)[0]?.textContent?.trim();

function gpxShape(type: Shape['type'], owner: Element, points: Element[], heights: FileHeights): Shape {
  return {
    type,
    heights,
    positions: points.map((at) => [at.getAttribute('lon'), at.getAttribute('lat'), textOf(at, 'ele')]),
    properties: {
      name: textOf(owner, 'name'),
      type: textOf(owner, 'type'),
      note: textOf(owner, 'desc') ?? textOf(owner, 'cmt'),
    },
  };
}

// Read from the elements, because togeojson drops one-point routes and unreadable points without a word.
function readGpx(gpx: Element): FileContents {
  return {
    name: textOf(childrenOf(gpx, 'metadata')[0] ?? gpx, 'name'),
    shapes: [
      ...childrenOf(gpx, 'wpt').map((point) => gpxShape('point', point, [point], 'walked')),
      ...childrenOf(gpx, 'rte').map((route) =>
        gpxShape('path', route, childrenOf(route, 'rtept'), 'unrelated'),
      ),
      ...childrenOf(gpx, 'trk').flatMap((track) =>
        childrenOf(track, 'trkseg').map((part) =>
          gpxShape('path', track, childrenOf(part, 'trkpt'), 'walked'),
        ),
      ),
    ],
  };
}

function readKml(xml: Document, root: Element): FileContents {
  // People type a space after each comma, which togeojson takes for the end of a point.
  for (const list of Array.from(xml.getElementsByTagName('coordinates'))) {
    list.textContent = (list.textContent ?? '').replace(/\s+/g, ' ').replace(/ ?, ?/g, ',');
  }
  const placemarks = Array.from(xml.getElementsByTagName('Placemark'));
  const { features } = kml(xml);
  return {
    name: textOf(childrenOf(root, 'Document')[0], 'name')?.replace(/\.km[lz]$/i, ''),
    shapes: placemarks.flatMap((placemark, index) => {
      const mode = placemark.getElementsByTagNameNS('*', 'altitudeMode')[0]?.textContent ?? '';
      return shapesOfFeature(features[index], mode.includes('relative') ? 'unrelated' : 'walked');
    }),
  };
}

const MAX_DEPTH = 64;

/** Searching elements costs their depth times their number, so absurd nesting is refused first. */
function refuseDeepNesting(text: string): void {
  let depth = 0;
  for (const [tag] of text.matchAll(/<\/?(?:Folder|Placemark|MultiGeometry|Document)\b[^<>]*>/g)) {
    if (!tag.endsWith('/>')) depth += tag[1] === '/' ? -1 : 1;
    if (depth > MAX_DEPTH) throw new MapFileError(`has folders nested more than ${MAX_DEPTH} deep.`);
  }
}

function parseXml(text: string): Document {
  refuseDeepNesting(text);
  try {
    // Lesser faults, such as a bare & in a name, do not stop the parser.
    return new DOMParser({ onError: () => undefined }).parseFromString(text, 'text/xml');
  } catch (error) {
    throw new MapFileError(`is damaged or cut short (${(error as Error).message.slice(0, 120)}).`);
  }
}

export function readXml(text: string): FileContents {
  const xml = parseXml(text);
  const root = xml.documentElement;
  if (root?.localName === 'gpx') return readGpx(root);
  if (root?.localName === 'kml') return readKml(xml, root);
  throw new MapFileError('is XML, but neither GPX nor KML.');
}
