import {
  areaSchema,
  DEFAULT_TAPS_PER_ACRE,
  lineSchema,
  MAX_POINTS,
  PIN_TYPES,
  type Area,
  type Line,
  type LinePoint,
  type Pin,
} from '../../records/map';
import { formatCount, formatNumber } from '../../units/format';
import { DEFAULT_DIAMETER_IN, newArea, newLine, newPin, unsaved } from '../makers';
import { judgeHeights, pointAt } from './positions';
import { Properties } from './properties';
import type { Shape } from './shapes';

/** Something in a file that was left out or changed. The message names the shape and is fit to show. */
export interface MapFinding {
  code: 'duplicate' | 'tooFewPoints' | 'badPoints' | 'heights' | 'holes' | 'tooManyPoints' | 'property';
  message: string;
}

const STATUSES = lineSchema.shape.status.options;

const spot = ([lat, lon]: LinePoint): string => `${lat.toFixed(6)} ${lon.toFixed(6)}`;

/** Turns the shapes of one file into the records of one map. */
export class Gatherer {
  readonly lines: Line[] = [];
  readonly pins: Pin[] = [];
  readonly areas: Area[] = [];
  readonly findings: MapFinding[] = [];
  private readonly labelsByCourse = new Map<string, string>();
  private label = '';

  constructor(
    private readonly mapId: string,
    private readonly newId: () => string,
    /** Our own export is read as it stands: its overlapping lines were drawn on purpose. */
    private readonly isOwnExport: boolean,
  ) {}

  add(shape: Shape, index: number): void {
    const properties = new Properties(shape.properties, (key, value, used) =>
      this.report('property', `has “${value}” for ${key}, so ${used} was used.`),
    );
    const name = properties.text(120, 'name', 'title');
    this.label = name ? `“${name}”` : `Unnamed shape ${index + 1}`;
    const points = shape.positions.map(pointAt).filter((point) => point !== null);
    const unreadable = shape.positions.length - points.length;
    if (unreadable > 0) {
      this.report(
        'badPoints',
        `lost ${formatCount(unreadable, 'point')} with no readable latitude and longitude.`,
      );
      if (points.length === 0) return;
    }
    const needed = { point: 1, path: 2, ring: 3, empty: 1 }[shape.type];
    const distinct = new Set(points.map(spot)).size;
    if (points.length < needed || (distinct < needed && !this.isOwnExport)) {
      const has = distinct === 0 ? 'nothing to draw' : `only ${formatCount(distinct, 'point')}`;
      this.report('tooFewPoints', `has ${has} and was left out.`);
    } else if (shape.type === 'point') this.addPin(shape, points[0]!, name, properties);
    else if (shape.type === 'path') this.addLine(shape, points, name, properties);
    else this.addArea(shape, points, name, properties);
  }

  private report(code: MapFinding['code'], what: string): void {
    this.findings.push({ code, message: `${this.label} ${what}` });
  }

  private identity(name: string): Pick<Pin, 'id' | 'mapId' | 'name'> {
    return { id: this.newId(), mapId: this.mapId, name };
  }

  private addPin(shape: Shape, [lat, lon, height]: LinePoint, name: string, properties: Properties): void {
    const pin = newPin({
      ...this.identity(name),
      type: properties.choice('type', PIN_TYPES, 'other'),
      lat,
      lon,
      elevM: shape.heights === 'unrelated' || (height === 0 && !this.isOwnExport) ? null : height,
      note: properties.text(2000, 'note', 'description', 'desc'),
      status: properties.choice('status', STATUSES, 'planned'),
    });
    this.pins.push(unsaved(pin));
  }

  private addLine(shape: Shape, filePoints: LinePoint[], name: string, properties: Properties): void {
    const lineKind = properties.choice(
      'kind',
      lineSchema.shape.lineKind.options,
      /^lateral$/i.test(properties.text(20, 'type')) ? 'lateral' : 'mainline',
    );
    const diameterIn = properties.number(
      'diameterIn',
      lineSchema.shape.diameterIn,
      DEFAULT_DIAMETER_IN[lineKind],
    );
    if (!this.isOwnExport && this.isRepeat(filePoints, diameterIn)) return;

    const { points, ...source } = judgeHeights(filePoints, shape);
    if (filePoints.some(([, , height], at) => height && points[at]![2] === null)) {
      this.report('heights', 'has altitudes that are not from one walk, so they were not used.');
    }
    if (points.length > MAX_POINTS) {
      this.report(
        'tooManyPoints',
        `has over ${formatNumber(MAX_POINTS)} points and was split into joined lines.`,
      );
    }
    const gaps = lineSchema.shape.gaps.safeParse(shape.properties.gaps).data;
    // Gaps go by the points' places in the list, so they mean nothing once a point is lost.
    const keepsGaps = gaps && points.length === shape.positions.length && points.length <= MAX_POINTS;
    const taps = properties.number('taps', lineSchema.shape.taps, null);
    const wetDry = properties.choice('wetDry', [true, false], false);
    const status = properties.choice('status', STATUSES, 'planned');
    for (let from = 0; from < points.length - 1; from += MAX_POINTS - 1) {
      const line = newLine({
        ...this.identity(name),
        ...source,
        ...(keepsGaps && { gaps: [...points.keys()].slice(0, -1).filter((at) => gaps.includes(at)) }),
        lineKind,
        diameterIn,
        points: points.slice(from, from + MAX_POINTS),
        taps: from > 0 && taps !== null ? 0 : taps,
        wetDry,
        status,
      });
      this.lines.push(unsaved(line));
    }
  }

  private isRepeat(points: LinePoint[], diameterIn: number): boolean {
    const spots = points.map(spot);
    const [forward, backward] = [spots.join(), spots.reverse().join()];
    const course = `${diameterIn} ${forward < backward ? forward : backward}`;
    const first = this.labelsByCourse.get(course);
    if (first) this.report('duplicate', `follows the same points as ${first} and was left out.`);
    else this.labelsByCourse.set(course, this.label);
    return first !== undefined;
  }

  private addArea(shape: Shape, points: LinePoint[], name: string, properties: Properties): void {
    const isClosed = points.length > 3 && spot(points[0]!) === spot(points[points.length - 1]!);
    const corners = isClosed ? points.slice(0, -1) : points;
    if (corners.length > MAX_POINTS) {
      return this.report('tooManyPoints', `has over ${formatNumber(MAX_POINTS)} corners and was left out.`);
    }
    if (shape.holes) {
      this.report('holes', `has ${formatCount(shape.holes, 'hole')}, now counted in its acres and taps.`);
    }
    const area = newArea({
      ...this.identity(name),
      polygon: corners.map(([lat, lon]) => [lat, lon]),
      tapsPerAcre: properties.number('tapsPerAcre', areaSchema.shape.tapsPerAcre, DEFAULT_TAPS_PER_ACRE),
    });
    this.areas.push(unsaved(area));
  }
}
