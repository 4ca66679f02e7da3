import { PdfViewerScreen } from '../../screens/media/PdfViewerScreen/PdfViewerScreen';
import { PhotoViewerScreen } from '../../screens/media/PhotoViewerScreen/PhotoViewerScreen';
import { VideoViewerScreen } from '../../screens/media/VideoViewerScreen/VideoViewerScreen';
import type { RouteDefinitions } from '../RouteDefinition';

const FULL_SCREEN = { pane: 'full', isTabBarHidden: true } as const;

export const mediaRoutes = {
  PhotoViewer: { ...FULL_SCREEN, component: PhotoViewerScreen },
  VideoViewer: { ...FULL_SCREEN, component: VideoViewerScreen },
  PdfViewer: { ...FULL_SCREEN, component: PdfViewerScreen },
} satisfies Partial<RouteDefinitions>;
