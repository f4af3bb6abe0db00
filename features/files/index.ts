export { FileDetailScreen } from './screens/FileDetailScreen';
export { FilesScreen } from './screens/FilesScreen';
