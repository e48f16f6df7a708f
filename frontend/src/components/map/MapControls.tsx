import type { Tool } from '@sugarhouse/client/maps/mapEditor';
import type { EditorView } from '@sugarhouse/client/maps/useMapEditor';
import { scaleBarOf, type Viewport } from '@sugarhouse/client/maps/viewport';
import { useUnits } from '@sugarhouse/client/state/hooks';
import {
  MapPin,
  Maximize,
  Minus,
  MousePointer2,
  Pentagon,
  Plus,
  Ruler,
  Undo2,
  Waypoints,
  type LucideIcon,
} from 'lucide-react';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/Button';
import { TOOL_KEYS } from './useShortcuts';

const TOOLS: { tool: Tool; label: string; icon: LucideIcon }[] = [
  { tool: 'select', label: 'Select', icon: MousePointer2 },
  { tool: 'line', label: 'Draw line', icon: Waypoints },
  { tool: 'pin', label: 'Pin', icon: MapPin },
  { tool: 'area', label: 'Area', icon: Pentagon },
  { tool: 'measure', label: 'Measure', icon: Ruler },
];

export function Tools({ editor, state }: EditorView): ReactElement {
  return (
    <div
      role="group"
      aria-label="Map tools"
      className="absolute bottom-4 left-1/2 flex -translate-x-1/2 gap-1 rounded-row bg-card p-1.5 shadow-lg"
    >
      {TOOLS.map(({ tool, label, icon: Icon }) => (
        <button
          key={tool}
          type="button"
          aria-label={label}
          aria-pressed={state.tool === tool}
          aria-keyshortcuts={TOOL_KEYS[tool]}
          title={`${label} (${TOOL_KEYS[tool].toUpperCase()})`}
          onClick={() => void editor.chooseTool(tool)}
          className="flex min-h-12 min-w-12 items-center justify-center gap-2 rounded-control px-3 font-semibold whitespace-nowrap text-primary hover:bg-tint aria-pressed:bg-primary aria-pressed:text-on-primary"
        >
          <Icon size={18} />
          <span className="@max-2xl:hidden">{label}</span>
        </button>
      ))}
      <span className="my-2 w-px bg-border" />
      <IconButton
        icon={Undo2}
        label="Undo"
        disabled={!state.canUndo && state.sketch.length === 0}
        onClick={() => void editor.undo()}
      />
    </div>
  );
}

interface ViewProps {
  viewport: Viewport;
  onZoom: (level: number) => void;
  onShowAll?: () => void;
}

export function ViewControls({ viewport, onZoom, onShowAll }: ViewProps): ReactElement {
  const { label, widthPx } = scaleBarOf(viewport, useUnits());
  const zoom = Math.round(viewport.zoom);
  return (
    <>
      <div className="pointer-events-none absolute bottom-21 left-3 rounded-chip bg-card/90 px-2 py-1 text-xs font-semibold @4xl:bottom-4">
        {label}
        <div
          data-testid="scale-bar"
          style={{ width: widthPx }}
          className="h-1.5 border-x-2 border-b-2 border-ink"
        />
      </div>
      <div className="absolute right-3 bottom-21 flex flex-col rounded-control bg-card shadow-lg @4xl:bottom-4">
        <IconButton icon={Plus} label="Zoom in" onClick={() => onZoom(zoom + 1)} />
        <IconButton icon={Minus} label="Zoom out" onClick={() => onZoom(zoom - 1)} />
        <IconButton icon={Maximize} label="Show the whole map" disabled={!onShowAll} onClick={onShowAll} />
      </div>
    </>
  );
}
