export { DraggableCanvas } from './DraggableCanvas';
export { PathCanvas } from './PathCanvas';
