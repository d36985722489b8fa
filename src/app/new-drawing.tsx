export { NewDrawingSheet as default } from '../components/gallery/new-drawing-sheet';
