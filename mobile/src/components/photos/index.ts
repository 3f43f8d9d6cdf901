export { CaptureProblemBanner } from './CaptureProblemBanner';
export { MarkedPhoto } from './MarkedPhoto';
export { MarkEditor } from './MarkEditor';
export { PhotoGallery } from './PhotoGallery';
export { PhotoGrid } from './PhotoGrid';
export { PhotoStrip } from './PhotoStrip';
