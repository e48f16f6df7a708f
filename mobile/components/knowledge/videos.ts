import type { Article } from '@sugarhouse/core/knowledge/article';
import seconds from '@/assets/videos/seconds.generated.json';

export interface HowToVideo {
  name: string;
  file: number;
  poster: number;
  seconds: number;
}

/** Width over height, as `npm run videos` records them. */
export const VIDEO_SHAPE = 1 / 2;

const VIDEOS = new Map<string, HowToVideo>([
  [
    'log-a-load',
    {
      name: 'Log a load',
      file: require('@/assets/videos/log-a-load.mp4'),
      poster: require('@/assets/videos/log-a-load.webp'),
      seconds: seconds['log-a-load'],
    },
  ],
  [
    'print-a-label',
    {
      name: 'Print a label',
      file: require('@/assets/videos/print-a-label.mp4'),
      poster: require('@/assets/videos/print-a-label.webp'),
      seconds: seconds['print-a-label'],
    },
  ],
  [
    'draw-a-line',
    {
      name: 'Draw a line',
      file: require('@/assets/videos/draw-a-line.mp4'),
      poster: require('@/assets/videos/draw-a-line.webp'),
      seconds: seconds['draw-a-line'],
    },
  ],
  [
    'share-a-map',
    {
      name: 'Share a map',
      file: require('@/assets/videos/share-a-map.mp4'),
      poster: require('@/assets/videos/share-a-map.webp'),
      seconds: seconds['share-a-map'],
    },
  ],
]);

/** Videos ship with the app. An article from the server that names another is read as text. */
export const videoOf = ({ video = '' }: Article): HowToVideo | undefined => VIDEOS.get(video);
