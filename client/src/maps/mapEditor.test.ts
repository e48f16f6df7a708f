import { positionsOf } from '@sugarhouse/core/maps/document';
import { boundsAround, localPlane } from '@sugarhouse/core/maps/geodesy';
import { lineFigures } from '@sugarhouse/core/maps/lineFigures';
import { describe, expect, test, vi } from 'vitest';
import { createMemoryStorage } from '../store/deviceStorage';
import { RecordStore } from '../store/recordStore';
import { backgroundScene, overlayScene } from './editorScenes';
import { MapEditor } from './mapEditor';
import { placeMarkers } from './markers';
import { viewportOf } from './viewport';
import { WalkRecorder } from './walkRecorder';

const plane = localPlane([44.5, -72.8]);
const at = (x, y) => plane.toLatLon([x, y]);
const xy = (point) => plane.toXY(point).map((value) => Math.round(value) + 0);
const newId = () => crypto.randomUUID();
/** Falls 3 % to the east. */
const hillside = async (points) => points.map((point) => 300 - plane.toXY(point)[0] * 0.03);

async function openEditor(storage = createMemoryStorage()) {
  const store = new RecordStore({ storage, owner: 'guest', newId, now: Date.now });
  await store.load();
  const editor = new MapEditor(store, 'map', newId);
  const close = editor.open();
  editor.setViewport(viewportOf(boundsAround(at(0, 0), 200), 800, 800));
  const lines = () => store.list('line', 'map');
  async function draw(tool, ...corners) {
    await editor.chooseTool(tool);
    for (const [x, y] of corners) await editor.tap(at(x, y));
    await editor.finish();
    return editor.state.selected;
  }
  return { storage, store, editor, close, lines, draw };
}

describe('drawing', () => {
  test('only the two ends of a line snap', async () => {
    const { draw } = await openEditor();
    await draw('pin', [0, 0]);
    await draw('line', [100, -50], [100, 50]);
    const line = await draw('line', [4, 3], [50, 20], [96, 10]);
    expect(line.points.map(xy)).toEqual([
      [0, 0],
      [50, 20],
      [100, 10],
    ]);
    expect(line.name).toBe('Line 2');
  });

  test('a bounced tap adds no point and a double Finish makes one line', async () => {
    const { editor, lines } = await openEditor();
    await editor.chooseTool('line');
    for (const x of [0, 0.5, 100]) await editor.tap(at(x, 0));
    await Promise.all([editor.finish(), editor.finish()]);
    expect(lines().map(({ points }) => points.length)).toEqual([2]);
  });

  test('leaving the editor keeps a drawing in progress', async () => {
    const { editor, lines, close } = await openEditor();
    await editor.chooseTool('line');
    for (const x of [0, 100]) await editor.tap(at(x, 0));
    close();
    await vi.waitFor(() => expect(lines()).toHaveLength(1));
  });

  test('a failed save is shown and the drawing stays', async () => {
    const { storage, editor, draw, lines } = await openEditor();
    vi.spyOn(storage, 'write').mockRejectedValueOnce(new Error('full'));
    await draw('line', [0, 0], [100, 0]);
    expect(editor.state.error).toMatch(/^Not saved/);
    expect(await editor.finish()).toBe(true);
    expect(lines()).toHaveLength(1);
  });

  test('a tap picks a pin before a line, and a line before the area around it', async () => {
    const { editor, draw } = await openEditor();
    await draw('area', [-90, -90], [90, -90], [0, 90]);
    await draw('line', [-40, 0], [40, 0]);
    await draw('pin', [0, 0]);
    const picked = [];
    for (const place of [at(3, 0), at(30, 5), at(0, -50), at(150, 150)]) {
      await editor.tap(place);
      picked.push(editor.state.selected?.kind);
    }
    expect(picked).toEqual(['pin', 'line', 'area', undefined]);
  });
});

describe('junctions', () => {
  const first = { at: 0, isNew: false };
  async function openWith(...courses) {
    const opened = await openEditor();
    const ids = [];
    for (const course of courses)
      ids.push((await opened.draw(course.length === 1 ? 'pin' : 'line', ...course)).id);
    opened.editor.select(ids[0]);
    const shapes = () => ids.map((id) => positionsOf(opened.editor.index.get(id)).map(xy).join(' '));
    return { ...opened, ids, shapes };
  }
  const line = (x1, y1, x2, y2) => [
    [x1, y1],
    [x2, y2],
  ];

  test('lines that meet move together, even a short way, and one undo takes all back', async () => {
    const { editor, shapes } = await openWith(line(0, 0, 0, 100), line(100, 0, 0, 0), line(0, 0, -100, 0));
    const drawn = shapes();
    await editor.drop(first, at(3, -4));
    expect(shapes()).toEqual(['3,-4 0,100', '100,0 3,-4', '3,-4 -100,0']);
    await editor.undo();
    expect(shapes()).toEqual(drawn);
  });

  test('laterals stay on a mainline that swings, and their own branches on them', async () => {
    const { editor, shapes } = await openWith(
      line(0, 0, 0, 100),
      line(0, 50, 100, 150),
      line(50, 100, 150, 100),
    );
    await editor.drop(first, at(-100, 0));
    expect(shapes()).toEqual(['-100,0 0,100', '-25,75 100,150', '41,115 150,100']);
  });

  test('a pin takes its lines along, and holds the others when one is pulled off it', async () => {
    const { editor, ids, shapes } = await openWith([[0, 0]], line(0, 0, 0, 100), line(0, 0, 100, 0));
    await editor.drop(first, at(-20, -20));
    editor.select(ids[1]);
    await editor.drop(first, at(-80, 40));
    expect(shapes()).toEqual(['-20,-20', '-80,40 0,100', '-20,-20 100,0']);
  });

  test('a line can be taken off a junction', async () => {
    const { editor, shapes } = await openWith(line(0, 0, 0, 100), line(0, 0, 100, 0));
    editor.setKeepsJoined(false);
    await editor.drop(first, at(-50, 0));
    expect(shapes()).toEqual(['-50,0 0,100', '0,0 100,0']);
  });
});

describe('undo', () => {
  test('walks back through deleting, reshaping and drawing', async () => {
    const { editor, draw, lines } = await openEditor();
    const { id } = await draw('line', [0, 0], [100, 0]);
    const shapes = () => lines().map(({ points }) => points.map(xy));
    const seen = [[], shapes()];
    for (const edit of [
      () => editor.drop({ at: 1, isNew: true }, at(50, 30)),
      () => editor.drop({ at: 0, isNew: false }, at(-20, 0)),
      () => (editor.activatePoint(1), editor.deleteActivePoint()),
      () => editor.remove(id),
    ]) {
      await edit();
      seen.push(shapes());
    }
    expect(seen.at(-2)).toEqual([
      [
        [-20, 0],
        [100, 0],
      ],
    ]);
    for (const expected of seen.reverse().slice(1)) {
      await editor.undo();
      expect(shapes()).toEqual(expected);
    }
    expect(editor.state.canUndo).toBe(false);
  });

  test('leaves what another device changed meanwhile', async () => {
    const { editor, store, draw, lines } = await openEditor();
    await draw('line', [0, 0], [100, 0]);
    await editor.drop({ at: 1, isNew: false }, at(150, 0));
    await store.save([{ ...lines()[0], name: 'North ridge' }]);
    await editor.undo();
    expect([lines()[0].name, xy(lines()[0].points[1])]).toEqual(['North ridge', [100, 0]]);
  });
});

describe('heights', () => {
  test('a line drawn with no terrain gains its heights when terrain arrives, and again when it moves', async () => {
    const { editor, draw, lines } = await openEditor();
    editor.setTerrain(async (points) => points.map(() => null));
    expect(lineFigures(await draw('line', [0, 0], [100, 0])).fall).toBeNull();
    editor.setTerrain(hillside);
    await vi.waitFor(() => expect(lineFigures(lines()[0]).fall?.dropM).toBe(3));
    await editor.drop({ at: 1, isNew: false }, at(200, 0));
    await vi.waitFor(() => expect(lineFigures(lines()[0]).fall?.dropM).toBe(6));
  });

  test('heights that arrive late are not put on a line that has moved since', async () => {
    const { editor, draw, lines } = await openEditor();
    let arrive;
    const slow = new Promise((resolve) => (arrive = resolve));
    editor.setTerrain((points) => slow.then(() => hillside(points)));
    await draw('line', [0, 0], [100, 0]);
    await editor.drop({ at: 1, isNew: false }, at(200, 0));
    arrive();
    await vi.waitFor(() => expect(lineFigures(lines()[0]).fall?.dropM).toBe(6));
    expect(xy(lines()[0].points[1])).toEqual([200, 0]);
  });

  test('arrows point downhill on a line that was drawn uphill', async () => {
    const { editor, draw } = await openEditor();
    editor.setTerrain(hillside);
    await draw('line', [100, 0], [-100, 0]);
    await vi.waitFor(() => expect(editor.state.selected.heightSource).toBe('terrain'));
    editor.select(null);
    const { glyphs, labels } = placeMarkers(
      backgroundScene(editor.state.background, 'us'),
      editor.state.viewport,
    );
    expect(labels.map(({ text }) => text)).toEqual(['3.0 %']);
    expect(new Set(glyphs.map(({ svg }) => /rotate\((\d+)/.exec(svg)[1]))).toEqual(new Set(['90']));
  });
});

test('a long walked line shows only as many handles as a thumb can tell apart', async () => {
  const { editor } = await openEditor();
  await editor.addLine({ points: Array.from({ length: 2000 }, (_, x) => [...at(x - 100, 0), null]) });
  const { marks } = overlayScene(editor.state, true, 'us');
  expect(marks.length).toBeGreaterThan(10);
  expect(marks.length).toBeLessThan(20);
});

test('field case 17: a walk outlives the app, and makes one line', async () => {
  const fix = (seconds, x) => {
    const [lat, lon] = at(x, 0);
    return { lat, lon, at: seconds * 1000, accuracyM: 4, altitudeM: null, altitudeErrorM: null };
  };
  const storage = createMemoryStorage();
  const killed = new WalkRecorder(storage, 'guest', 'map');
  await killed.begin('walked');
  for (const x of [0, 10, 20]) await killed.add(fix(x, x));

  const { editor, lines } = await openEditor(storage);
  const resumed = new WalkRecorder(storage, 'account', 'map');
  await resumed.begin('another');
  await resumed.add(fix(30, 30));
  await Promise.all([resumed.finish(editor), resumed.finish(editor)]);
  expect(lines().map(({ id, points }) => [id, points.map((point) => xy(point)[0])])).toEqual([
    ['walked', [0, 10, 20, 30]],
  ]);
  expect(await storage.keys('walks/')).toEqual([]);
});
